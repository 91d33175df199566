import { expectedPay, firstDayLeft } from "@local-part-time-job/domain";
import { useState } from "react";
import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatDate, formatWon } from "../../utils/text/format";
import { formatEstimate, formatWorkHours } from "../../utils/text/hiringText";
import { LabelledValue, Panel, Stack, Text } from "../ui";

function Figures({ post, firstDay }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { rates } = useConfig();
	const pay = expectedPay({ ...post, fiveOrMoreStaff: post.shop.fiveOrMoreStaff }, firstDay, rates);
	const isEstimate = pay.estimated.length > 0;
	const lines = (amounts) => (
		<Stack gap="xxs" style={styles.parts}>
			{Object.entries(amounts)
				.filter(([, amount]) => amount > 0)
				.map(([item, amount]) => (
					<LabelledValue
						key={item}
						minor
						label={t(`hiring.item.${item}`)}
						value={formatEstimate(amount, pay.estimated.includes(item))}
					/>
				))}
		</Stack>
	);
	const notes = [
		pay.span === "whole" && t("hiring.pay.until", { date: formatDate(pay.lastDay) }),
		t("hiring.pay.basis", { hours: formatWorkHours(pay.work.paid) }),
		pay.span === "month" && pay.hasPublicHolidays && t("hiring.pay.holidays"),
		pay.isRider && t("hiring.pay.rider"),
		pay.deductions.tax === null && t("hiring.pay.noTax"),
		isEstimate && t("hiring.cost.estimated"),
	];

	return (
		<Panel title={t(`hiring.pay.title.${pay.span}`)} icon="wallet" gap="sm">
			<LabelledValue label={t("hiring.cost.pay")} value={formatWon(pay.gross)} />
			{lines(pay.items)}
			{pay.net < pay.gross && (
				<>
					<LabelledValue
						label={t("hiring.pay.deductions")}
						value={formatEstimate(pay.gross - pay.net, isEstimate)}
					/>
					{lines(pay.deductions)}
					<LabelledValue
						strong
						label={t("hiring.pay.net")}
						value={formatEstimate(pay.net, isEstimate)}
					/>
				</>
			)}
			{pay.unsettledPremium > 0 && (
				<LabelledValue
					label={t("hiring.pay.unsettled")}
					hint={t("hiring.pay.unsettledHint")}
					value={`+${formatWon(pay.unsettledPremium)}`}
				/>
			)}
			<Text variant="caption" tone="muted">
				{notes.filter(Boolean).join(" ")}
			</Text>
		</Panel>
	);
}

/**
 * Shows what a worker hired now would earn from a post, using the same calculation as the owner's
 * cost estimate.
 */
export default function ExpectedPay({ post }) {
	const [openedAt] = useState(Date.now);
	const firstDay = firstDayLeft(post, openedAt);
	return firstDay && <Figures post={post} firstDay={firstDay} />;
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	parts: { paddingLeft: space.md, borderLeftWidth: size.hairline, borderLeftColor: colors.outline },
}));
