import { useController } from "react-hook-form";
import { Pills } from "../ui";
import FieldFrame from "./FieldFrame";

export default function PillsField({ form, name, options, ...frame }) {
	const { field, fieldState } = useController({ control: form.control, name });
	return (
		<FieldFrame {...frame} error={fieldState.error}>
			<Pills label={frame.label} options={options} value={field.value} onChange={field.onChange} />
		</FieldFrame>
	);
}
