import FieldFrame from "./FieldFrame";
import Select from "./Select";
import { useField } from "./useField";

export default function PickerField({ form, name, options, onPick, ...frame }) {
	const { value, onChange, error } = useField(form, name, onPick);
	return (
		<FieldFrame {...frame} error={error}>
			<Select
				label={frame.label}
				optional={frame.optional}
				options={options}
				value={value}
				onChange={onChange}
				invalid={Boolean(error)}
			/>
		</FieldFrame>
	);
}
