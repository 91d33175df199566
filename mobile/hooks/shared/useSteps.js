import { useState } from "react";

/**
 * Tracks the current step of a form whose `steps` are each `{ fields }`. Pass `showFaults` to
 * `useSchemaForm` as `onInvalid`, and it turns to the first step that has a faulty field.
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
