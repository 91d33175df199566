import { Tiles } from "../ui";
import FieldFrame from "./FieldFrame";
import { useField } from "./useField";

export default function TilesField({ form, name, options, ...frame }) {
	const { value, onChange, error } = useField(form, name);
	return (
		<FieldFrame {...frame} error={error}>
			<Tiles label={frame.label} options={options} value={value} onChange={onChange} />
		</FieldFrame>
	);
}
