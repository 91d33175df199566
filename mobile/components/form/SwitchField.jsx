import { useController } from "react-hook-form";
import { CheckRow, SwitchRow } from "../ui";
import FieldFrame from "./FieldFrame";

/** A yes or no: a switch, or with `checkbox` a box to tick. */
export default function SwitchField({ form, name, checkbox, ...row }) {
	const { field, fieldState } = useController({ control: form.control, name });
	const Control = checkbox ? CheckRow : SwitchRow;
	return (
		<FieldFrame error={fieldState.error}>
			<Control {...row} value={field.value} onChange={field.onChange} />
		</FieldFrame>
	);
}
