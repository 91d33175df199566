import { tryCheck } from "@local-part-time-job/domain";
import { useEffect, useRef, useState } from "react";
import { set, useForm } from "react-hook-form";
import i18n, { t } from "../../src/locales/i18n";
import { showToast } from "../../src/stores/useToastStore";
import { useAction } from "./useAction";

const resolverFor = (schema) => (values) => {
	const { value, error } = tryCheck(schema, values);
	if (!error) return { values: value, errors: {} };
	const errors = {};
	for (const [field, message] of Object.entries(error.fields(i18n.language)))
		set(errors, field, { type: "schema", message });
	return { values: {}, errors };
};

/**
 * Builds a react-hook-form that is checked by the same domain schema as the route that it calls.
 * Problems found on either side appear beside their fields, and the form keeps its contents.
 *
 * `save(values, extra)` gets the parsed values and whatever was passed to `form.submit(extra)`. A
 * form without `save` writes nothing, so it works offline, and `onDone` gets the parsed values.
 * `onInvalid(fields)` is told which fields are at fault. The other options go to `useAction`.
 */
export function useSchemaForm({
	schema,
	defaultValues,
	save,
	changes,
	onDone,
	onRefused,
	onInvalid,
	...options
}) {
	const form = useForm({ defaultValues, resolver: resolverFor(schema) });
	const saved = useRef(false);
	const unfinished = useRef(null);
	const [isWaiting, setWaiting] = useState(false);

	// A faulty field is checked again on each change. Otherwise an error found by a "Next" button
	// would stay until the form is submitted.
	const { subscribe, getFieldState, trigger } = form;
	useEffect(() => {
		const callback = ({ name }) => name && getFieldState(name).invalid && trigger(name);
		return subscribe({ formState: { values: true }, callback });
	}, [subscribe, getFieldState, trigger]);

	function showFieldProblems({ fields = {} }) {
		for (const [field, message] of Object.entries(fields))
			form.setError(field, { type: "server", message }, { shouldFocus: true });
		if (Object.keys(fields).length > 0) onInvalid?.(Object.keys(fields));
	}

	const action = useAction(({ values, extra }) => save(values, extra), {
		...options,
		changes,
		onDone(result) {
			saved.current = true;
			onDone?.(result);
		},
		onRefused: (error) => onRefused?.(error) || showFieldProblems(error),
	});

	function pointOut(errors) {
		showToast("error", t("common.checkFields"));
		onInvalid?.(Object.keys(errors));
	}

	async function submit(extra) {
		if (unfinished.current) {
			setWaiting(true);
			await unfinished.current;
			setWaiting(false);
		}
		const finish = (values) => (save ? action.run({ values, extra }) : onDone(values));
		return form.handleSubmit(finish, pointOut)();
	}

	return {
		...form,
		submit,
		/** Makes a submit wait for `work` that will still change a field, such as an upload. */
		waitFor: (work) => (unfinished.current = Promise.allSettled([unfinished.current, work])),
		pending: action.pending || isWaiting,
		wasSaved: () => saved.current,
		/** Lets the user leave without being asked about changes, such as after a deletion. */
		release: () => (saved.current = true),
	};
}
