import { useTranslation } from "react-i18next";
import { setJobFilters } from "../../src/stores/useJobFilterStore";
import { formatWeekdays, formatWon } from "../../utils/format";
import { Chip, Stack } from "../ui";
import CategoryChips from "./CategoryChips";

/** Each filter that only the sheet can set, as its `label` and the change that `undo`es it. */
function sheetFilters(filters, t) {
	const each = (name, prefix) =>
		filters[name].map((id) => ({
			label: t(`${prefix}.${id}`),
			undo: { [name]: filters[name].filter((other) => other !== id) },
		}));
	const { weekdays, minWage, beginnersWelcome } = filters;
	return [
		...each("specialty", "trade.specialty"),
		weekdays.length > 0 && { label: formatWeekdays(weekdays), undo: { weekdays: [] } },
		...each("timeOfDay", "jobs.dayPart"),
		minWage && { label: `${formatWon(minWage)}+`, undo: { minWage: null } },
		beginnersWelcome && {
			label: t("jobs.field.beginnersWelcome"),
			undo: { beginnersWelcome: null },
		},
	].filter(Boolean);
}

/** The head of Home's list: the categories, then the other filters in force, each removable. */
export default function FilterChips({ filters }) {
	const { t } = useTranslation();
	return (
		<Stack gap="xxs">
			<CategoryChips scroll filters={filters} />
			<Stack row wrap gap="xs">
				{sheetFilters(filters, t).map(({ label, undo }) => (
					<Chip
						key={label}
						chosen
						role="button"
						label={label}
						name={t("common.remove", { label })}
						endIcon="close"
						onPress={() => setJobFilters(undo)}
					/>
				))}
			</Stack>
		</Stack>
	);
}
