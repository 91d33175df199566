import FieldFrame from "./FieldFrame";
import { useField } from "./useField";
import WeekdayChips from "./WeekdayChips";

/** `days` limits the weekdays on offer, for example to those within a short job's dates. */
export default function WeekdaysField({ form, name, days, ...frame }) {
	const { value, onChange, error } = useField(form, name);
	return (
		<FieldFrame {...frame} error={error}>
			<WeekdayChips label={frame.label} days={days} value={value ?? []} onChange={onChange} />
		</FieldFrame>
	);
}
