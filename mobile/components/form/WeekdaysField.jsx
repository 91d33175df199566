import FieldFrame from "./FieldFrame";
import { useField } from "./useField";
import WeekdayChips from "./WeekdayChips";

/** `days` narrows the choice, as a short job's dates do. */
export default function WeekdaysField({ form, name, days, ...frame }) {
	const { value, onChange, error } = useField(form, name);
	return (
		<FieldFrame {...frame} error={error}>
			<WeekdayChips label={frame.label} days={days} value={value ?? []} onChange={onChange} />
		</FieldFrame>
	);
}
