import { DAY_PARTS, rateOn, tradeItems } from "@local-part-time-job/domain";
import { useConfig } from "../../hooks/shared/useConfig";
import { usePostCounts } from "../../hooks/posts/useNearbyPosts";
import { useTranslation } from "../../src/locales/useTranslation";
import { clearPostFilters, setPostFilters } from "../../src/stores/usePostFilterStore";
import { formatWon, today } from "../../utils/text/format";
import { optionsOf, radiusOptions } from "../../utils/text/options";
import { formatPostCount } from "../../utils/text/postText";
import { FieldFrame, WeekdayChips } from "../form";
import { BelowFold, Button, Chips, Dialog, Pills, SwitchRow } from "../ui";
import CategoryChips from "./CategoryChips";

/**
 * The wage filter offers the minimum wage, rounded down to a thousand won, plus each of these
 * numbers of thousands.
 */
const WAGE_STEPS = [1, 2, 3, 5, 10];

function wageOptions(t, rates) {
	const thousands = Math.floor(rateOn("minimumHourlyWage", today(), rates).value / 1000);
	return WAGE_STEPS.map((step) => (thousands + step) * 1000).map((value) => ({
		value,
		label: t("posts.filter.wageFrom", { wage: formatWon(value) }),
	}));
}

function dayPartOptions(t) {
	const hours = Object.values(DAY_PARTS).map((time) => Number.parseInt(time, 10));
	return Object.keys(DAY_PARTS).map((value, index) => ({
		value,
		label: t("posts.filter.dayPart", {
			part: t(`posts.dayPart.${value}`),
			from: hours[index],
			to: hours[(index + 1) % hours.length],
		}),
	}));
}

/**
 * Shows all of Home's filters. A change applies at once, and the button says how many posts match.
 */
export default function FilterSheet({ filters, onClose }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const total = usePostCounts(filters).data?.total;
	const show =
		total === undefined
			? t("common.done")
			: t("posts.filter.show", { count: total, number: formatPostCount(total) });

	const choice = (name, Control, { hint, ...props }) => (
		<FieldFrame label={t(`posts.filter.${name}`)} hint={hint}>
			<Control
				label={t(`posts.filter.${name}`)}
				value={filters[name]}
				onChange={(value) => setPostFilters({ [name]: value })}
				{...props}
			/>
		</FieldFrame>
	);
	const specialties = optionsOf("trade.specialty", tradeItems("specialties", filters.category));

	return (
		<Dialog
			sheet
			title={t("posts.filter.title")}
			onClose={onClose}
			footer={
				<>
					<Button kind="quiet" label={t("posts.filter.reset")} onPress={clearPostFilters} />
					<Button grow label={show} onPress={onClose} />
				</>
			}
		>
			{choice("radiusKm", Pills, { options: radiusOptions() })}
			{/* These are drawn while the sheet fades in. */}
			<BelowFold>
				<FieldFrame
					label={t("posts.field.category")}
					hint={specialties.length === 0 ? t("posts.filter.categoryHint") : undefined}
				>
					<CategoryChips filters={filters} />
				</FieldFrame>
				{specialties.length > 0 && choice("specialty", Chips, { options: specialties })}
				{choice("weekdays", WeekdayChips, {
					hint: t("posts.filter.weekdaysHint"),
				})}
				{choice("timeOfDay", Chips, { options: dayPartOptions(t) })}
				{choice("minWage", Chips, { options: wageOptions(t, rates), single: true })}
				{["beginnersWelcome", "paidSameDay", "shopChecked"].map((name) => (
					<SwitchRow
						key={name}
						label={t(`posts.field.${name}`)}
						value={filters[name]}
						onChange={(isOn) => setPostFilters({ [name]: isOn || null })}
					/>
				))}
			</BelowFold>
		</Dialog>
	);
}
