import { APPLICANT_ORDERS, APPLICANT_STANDINGS } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { optionsOf } from "../../utils/text/options";
import { STATUS_HUES } from "../../utils/text/peopleText";
import { Chips, Stack } from "../ui";

/** Lets the owner sort and filter applicants. A choice that would change nothing is left out. */
export default function ApplicantChoices({ byStanding, canSort, view, onChange }) {
	const { t } = useTranslation();
	const total = APPLICANT_STANDINGS.reduce((sum, standing) => sum + byStanding[standing], 0);
	const standings = APPLICANT_STANDINGS.filter(
		(standing) => byStanding[standing] > 0 || standing === view.standing,
	);
	const showsOrders = canSort && total > 1;
	const showsStandings = standings.length > 1 || Boolean(view.standing);
	if (!showsOrders && !showsStandings) return null;
	return (
		<Stack gap="xxs">
			{showsOrders && (
				<Chips
					scroll
					single
					label={t("people.applicants.sort")}
					options={optionsOf("people.applicants.order", APPLICANT_ORDERS).map((order) => ({
						...order,
						icon: order.value === view.sort ? "swap-vertical" : undefined,
					}))}
					value={view.sort}
					onChange={(sort) => onChange({ ...view, sort: sort ?? view.sort })}
				/>
			)}
			{showsStandings && (
				<Chips
					scroll
					single
					label={t("people.applicants.filter")}
					options={standings.map((value) => ({
						value,
						label: `${t(`people.status.${value}`)} ${byStanding[value]}`,
						hue: STATUS_HUES[value],
					}))}
					value={view.standing}
					onChange={(standing) => onChange({ ...view, standing })}
				/>
			)}
		</Stack>
	);
}
