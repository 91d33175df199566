import { useController } from "react-hook-form";

/** One field of a form. `onPick(value)` runs after it has changed, for whatever depends on it. */
export function useField(form, name, onPick) {
	const { field, fieldState } = useController({ control: form.control, name });
	function onChange(value) {
		field.onChange(value);
		onPick?.(value);
	}
	return { value: field.value, onChange, error: fieldState.error };
}
