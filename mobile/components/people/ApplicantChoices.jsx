import { APPLICANT_ORDERS, APPLICANT_STANDINGS } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { STATUS_HUES } from "../../utils/text/peopleText";
import { Chip, Chips, Dialog, Icon, Row } from "../ui";

export const totalOf = (byStanding) =>
	APPLICANT_STANDINGS.reduce((sum, standing) => sum + byStanding[standing], 0);

/** Names the order of the applicants, and lets the owner choose another. */
export function ApplicantOrder({ value, onChange }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	const title = t("people.applicants.sort");
	const nameOf = (order) => t(`people.applicants.order.${order}`);
	function choose(order) {
		setOpen(false);
		onChange(order);
	}
	return (
		<>
			<Chip
				role="button"
				icon="swap-vertical"
				label={nameOf(value)}
				name={`${title}: ${nameOf(value)}`}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<Dialog sheet title={title} onClose={() => setOpen(false)}>
					{APPLICANT_ORDERS.map((order) => (
						<Row
							key={order}
							role="radio"
							aria-checked={order === value}
							label={nameOf(order)}
							end={order === value && <Icon name="checkmark" tone="accent" />}
							onPress={() => choose(order)}
						/>
					))}
				</Dialog>
			)}
		</>
	);
}

/** Filters the applicants by standing. It is left out while it would change nothing. */
export function StandingChips({ byStanding, value, onChange }) {
	const { t } = useTranslation();
	const standings = APPLICANT_STANDINGS.filter(
		(standing) => byStanding[standing] > 0 || standing === value,
	);
	if (standings.length < 2 && !value) return null;
	return (
		<Chips
			scroll
			single
			label={t("people.applicants.filter")}
			options={standings.map((standing) => ({
				value: standing,
				label: `${t(`people.status.${standing}`)} ${byStanding[standing]}`,
				hue: STATUS_HUES[standing],
			}))}
			value={value}
			onChange={onChange}
		/>
	);
}
