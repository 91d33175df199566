import { useState } from "react";

/**
 * The place in a form of several `steps`, each `{ fields }`. Give `showFaults` to `useSchemaForm`
 * as `onInvalid`: it turns to the first step that holds a faulty field.
 */
export function useSteps(steps, first = 0) {
	const [current, setCurrent] = useState(first);
	const stepsHolding = (fields) => {
		const names = fields.map((field) => field.split(".")[0]);
		return steps.flatMap((step, index) =>
			step.fields.some((field) => names.includes(field)) ? index : [],
		);
	};
	return {
		current,
		fields: steps[current].fields,
		isLast: current === steps.length - 1,
		goTo: setCurrent,
		stepsHolding,
		showFaults: (fields) => setCurrent((index) => stepsHolding(fields)[0] ?? index),
	};
}
