import { Pills } from "../ui";
import FieldFrame from "./FieldFrame";
import { useField } from "./useField";

export default function PillsField({ form, name, options, onPick, ...frame }) {
	const { value, onChange, error } = useField(form, name, onPick);
	return (
		<FieldFrame {...frame} error={error}>
			<Pills label={frame.label} options={options} value={value} onChange={onChange} />
		</FieldFrame>
	);
}
