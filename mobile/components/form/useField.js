import { useController } from "react-hook-form";

/**
 * Connects a control to one field of a form. `onPick(value)` runs after each change by the user, so
 * that the caller can update fields that depend on this one.
 */
export function useField(form, name, onPick) {
	const { field, fieldState } = useController({ control: form.control, name });
	function onChange(value) {
		field.onChange(value);
		onPick?.(value);
	}
	return { value: field.value, onChange, error: fieldState.error };
}
