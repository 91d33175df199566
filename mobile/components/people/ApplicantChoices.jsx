import { APPLICANT_ORDERS, APPLICATION_STATUSES } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { optionsOf } from "../../utils/text/options";
import { STATUS_HUES } from "../../utils/text/peopleText";
import { Chips, Stack } from "../ui";

/** How a post's applicants are sorted and filtered. A choice that would change nothing is left out. */
export default function ApplicantChoices({ byStatus, view, onChange }) {
	const { t } = useTranslation();
	const total = Object.values(byStatus).reduce((sum, count) => sum + count, 0);
	const statuses = APPLICATION_STATUSES.filter(
		(status) => byStatus[status] > 0 || status === view.status,
	);
	if (total < 2 && !view.status) return null;
	return (
		<Stack gap="xxs">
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
			{(statuses.length > 1 || view.status) && (
				<Chips
					scroll
					single
					label={t("people.applicants.filter")}
					options={statuses.map((value) => ({
						value,
						label: `${t(`people.status.${value}`)} ${byStatus[value]}`,
						hue: STATUS_HUES[value],
					}))}
					value={view.status}
					onChange={(status) => onChange({ ...view, status })}
				/>
			)}
		</Stack>
	);
}
