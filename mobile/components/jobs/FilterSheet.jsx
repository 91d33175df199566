import { DAY_PARTS, rateOn, tradeItems } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { useJobCounts } from "../../hooks/useNearbyJobs";
import { clearJobFilters, setJobFilters } from "../../src/stores/useJobFilterStore";
import { formatWon, today } from "../../utils/format";
import { optionsOf, radiusOptions } from "../../utils/options";
import { formatJobCount } from "../../utils/postText";
import { FieldFrame, WeekdayChips } from "../form";
import { Button, Chips, Dialog, Pills, SwitchRow } from "../ui";
import CategoryChips from "./CategoryChips";

/** Thousands of won above the minimum wage, rounded down. */
const WAGE_STEPS = [1, 2, 3, 5, 10];

function wageOptions(rates) {
	const thousands = Math.floor(rateOn("minimumHourlyWage", today(), rates).value / 1000);
	return WAGE_STEPS.map((step) => (thousands + step) * 1000).map((value) => ({
		value,
		label: `${formatWon(value)}+`,
	}));
}

const dayPartOptions = (t) =>
	Object.entries(DAY_PARTS).map(([value, from]) => ({
		value,
		label: t("jobs.filter.dayPartFrom", { part: t(`jobs.dayPart.${value}`), from }),
	}));

/** Every filter of Home. A change applies at once, and the button says what it leaves. */
export default function FilterSheet({ filters, onClose }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const total = useJobCounts(filters).data?.total;
	const show =
		total === undefined
			? t("common.done")
			: t("jobs.filter.show", { count: total, number: formatJobCount(total) });

	const choice = (name, options, { Control = Chips, hint, single } = {}) => (
		<FieldFrame label={t(`jobs.filter.${name}`)} hint={hint}>
			<Control
				single={single}
				label={t(`jobs.filter.${name}`)}
				options={options}
				value={filters[name]}
				onChange={(value) => setJobFilters({ [name]: value })}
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
			{choice("radiusKm", radiusOptions(), { Control: Pills })}
			<FieldFrame
				label={t("jobs.field.category")}
				hint={specialties.length === 0 ? t("jobs.filter.categoryHint") : undefined}
			>
				<CategoryChips filters={filters} />
			</FieldFrame>
			{specialties.length > 0 && choice("specialty", specialties)}
			{choice("weekdays", undefined, {
				Control: WeekdayChips,
				hint: t("jobs.filter.weekdaysHint"),
			})}
			{choice("timeOfDay", dayPartOptions(t))}
			{choice("minWage", wageOptions(rates), { single: true })}
			<SwitchRow
				label={t("jobs.field.beginnersWelcome")}
				value={filters.beginnersWelcome}
				onChange={(isOn) => setJobFilters({ beginnersWelcome: isOn || null })}
			/>
		</Dialog>
	);
}
