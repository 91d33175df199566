import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import Select from "./Select";

/** `onPick(value)` runs after the field has changed, for whatever depends on it. */
export default function PickerField({ form, name, options, onPick, ...frame }) {
	const {
		field,
		fieldState: { error },
	} = useController({ control: form.control, name });
	function pick(value) {
		field.onChange(value);
		onPick?.(value);
	}
	return (
		<FieldFrame {...frame} error={error}>
			<Select
				label={frame.label}
				optional={frame.optional}
				options={options}
				value={field.value}
				onChange={pick}
				invalid={Boolean(error)}
			/>
		</FieldFrame>
	);
}
