import { CheckRow, SwitchRow } from "../ui";
import FieldFrame from "./FieldFrame";
import { useField } from "./useField";

/** A yes-or-no field. It is drawn as a switch, or with `checkbox` as a box to tick. */
export default function SwitchField({ form, name, checkbox, ...row }) {
	const { value, onChange, error } = useField(form, name);
	const Control = checkbox ? CheckRow : SwitchRow;
	return (
		<FieldFrame error={error}>
			<Control {...row} value={value} onChange={onChange} />
		</FieldFrame>
	);
}
