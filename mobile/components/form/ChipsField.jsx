import { Chips } from "../ui";
import FieldFrame from "./FieldFrame";
import { useField } from "./useField";

export default function ChipsField({ form, name, options, single, onPick, ...frame }) {
	const { value, onChange, error } = useField(form, name, onPick);
	return (
		<FieldFrame {...frame} error={error}>
			<Chips
				label={frame.label}
				options={options}
				single={single}
				value={single ? value : (value ?? [])}
				onChange={onChange}
			/>
		</FieldFrame>
	);
}
