import { DAY_PARTS, rateOn, tradeItems } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { useJobCounts } from "../../hooks/useNearbyJobs";
import { clearJobFilters, setJobFilters } from "../../src/stores/useJobFilterStore";
import { formatWon, today } from "../../utils/format";
import { optionsOf, radiusOptions } from "../../utils/options";
import { formatJobCount } from "../../utils/postText";
import { FieldFrame, WeekdayChips } from "../form";
import { BelowFold, Button, Chips, Dialog, Pills, SwitchRow } from "../ui";
import CategoryChips from "./CategoryChips";

/** Thousands of won above the minimum wage, rounded down. */
const WAGE_STEPS = [1, 2, 3, 5, 10];

function wageOptions(t, rates) {
	const thousands = Math.floor(rateOn("minimumHourlyWage", today(), rates).value / 1000);
	return WAGE_STEPS.map((step) => (thousands + step) * 1000).map((value) => ({
		value,
		label: t("jobs.filter.wageFrom", { wage: formatWon(value) }),
	}));
}

function dayPartOptions(t) {
	const hours = Object.values(DAY_PARTS).map((time) => Number.parseInt(time, 10));
	return Object.keys(DAY_PARTS).map((value, index) => ({
		value,
		label: t("jobs.filter.dayPart", {
			part: t(`jobs.dayPart.${value}`),
			from: hours[index],
			to: hours[(index + 1) % hours.length],
		}),
	}));
}

/** Every filter of Home. A change applies at once, and the button says what it leaves. */
export default function FilterSheet({ filters, onClose }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const total = useJobCounts(filters).data?.total;
	const show =
		total === undefined
			? t("common.done")
			: t("jobs.filter.show", { count: total, number: formatJobCount(total) });

	const choice = (name, Control, { hint, ...props }) => (
		<FieldFrame label={t(`jobs.filter.${name}`)} hint={hint}>
			<Control
				label={t(`jobs.filter.${name}`)}
				value={filters[name]}
				onChange={(value) => setJobFilters({ [name]: value })}
				{...props}
			/>
		</FieldFrame>
	);
	const specialties = optionsOf("trade.specialty", tradeItems("specialties", filters.category));

	return (
		<Dialog
			sheet
			title={t("jobs.filter.title")}
			onClose={onClose}
			footer={
				<>
					<Button kind="quiet" label={t("jobs.filter.reset")} onPress={clearJobFilters} />
					<Button grow label={show} onPress={onClose} />
				</>
			}
		>
			{choice("radiusKm", Pills, { options: radiusOptions() })}
			{/* These are drawn while the sheet fades in. */}
			<BelowFold>
				<FieldFrame
					label={t("jobs.field.category")}
					hint={specialties.length === 0 ? t("jobs.filter.categoryHint") : undefined}
				>
					<CategoryChips filters={filters} />
				</FieldFrame>
				{specialties.length > 0 && choice("specialty", Chips, { options: specialties })}
				{choice("weekdays", WeekdayChips, {
					hint: t("jobs.filter.weekdaysHint"),
				})}
				{choice("timeOfDay", Chips, { options: dayPartOptions(t) })}
				{choice("minWage", Chips, { options: wageOptions(t, rates), single: true })}
				<SwitchRow
					label={t("jobs.field.beginnersWelcome")}
					value={filters.beginnersWelcome}
					onChange={(isOn) => setJobFilters({ beginnersWelcome: isOn || null })}
				/>
			</BelowFold>
		</Dialog>
	);
}
