import { useController } from "react-hook-form";
import { Tiles } from "../ui";
import FieldFrame from "./FieldFrame";

export default function TilesField({ form, name, options, ...frame }) {
	const { field, fieldState } = useController({ control: form.control, name });
	return (
		<FieldFrame {...frame} error={fieldState.error}>
			<Tiles label={frame.label} options={options} value={field.value} onChange={field.onChange} />
		</FieldFrame>
	);
}
