import { useController } from "react-hook-form";
import { Chips } from "../ui";
import FieldFrame from "./FieldFrame";

/** `onPick(value)` runs after the field has changed, for whatever depends on it. */
export default function ChipsField({ form, name, options, single, onPick, ...frame }) {
	const { field, fieldState } = useController({ control: form.control, name });
	function pick(value) {
		field.onChange(value);
		onPick?.(value);
	}
	return (
		<FieldFrame {...frame} error={fieldState.error}>
			<Chips
				label={frame.label}
				options={options}
				single={single}
				value={single ? field.value : (field.value ?? [])}
				onChange={pick}
			/>
		</FieldFrame>
	);
}
