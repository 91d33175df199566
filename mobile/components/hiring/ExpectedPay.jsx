import { expectedPay } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { formatWon, today } from "../../utils/format";
import { formatEstimate, formatWorkHours } from "../../utils/hiringText";
import { LabelledValue, Panel, Text } from "../ui";

const nonZero = (amounts) => Object.entries(amounts).filter(([, amount]) => amount > 0);

/** What a post pays one worker, by the sums that its owner saw. */
export default function ExpectedPay({ post }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const pay = expectedPay({ ...post, fiveOrMoreStaff: post.shop.fiveOrMoreStaff }, today(), rates);
	const notes = [
		t("hiring.pay.basis", { hours: formatWorkHours(pay.work.paid) }),
		pay.isRider && t("hiring.pay.rider"),
		pay.deductions.tax === null && t("hiring.pay.noTax"),
		pay.estimated.length > 0 && t("hiring.cost.estimated"),
	];
	return (
		<Panel title={t(`hiring.pay.title.${pay.span}`)} icon="wallet" gap="sm">
			{nonZero(pay.items).map(([item, amount]) => (
				<LabelledValue key={item} label={t(`hiring.item.${item}`)} value={formatWon(amount)} />
			))}
			{nonZero(pay.deductions).map(([item, amount]) => (
				<LabelledValue
					key={item}
					label={t(`hiring.item.${item}`)}
					value={`−${formatWon(amount)}`}
				/>
			))}
			<LabelledValue
				strong
				label={t("hiring.pay.net")}
				value={formatEstimate(pay.net, pay.estimated.length > 0)}
			/>
			<Text variant="caption" tone="muted">
				{notes.filter(Boolean).join(" ")}
			</Text>
		</Panel>
	);
}
