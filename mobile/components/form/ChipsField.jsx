import { useController } from "react-hook-form";
import { Chips } from "../ui";
import FieldFrame from "./FieldFrame";

export default function ChipsField({ form, name, options, single, ...frame }) {
	const { field, fieldState } = useController({ control: form.control, name });
	return (
		<FieldFrame {...frame} error={fieldState.error}>
			<Chips
				label={frame.label}
				options={options}
				single={single}
				value={single ? field.value : (field.value ?? [])}
				onChange={field.onChange}
			/>
		</FieldFrame>
	);
}
