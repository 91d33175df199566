import { expectedPay, firstDayLeft } from "@local-part-time-job/domain";
import { useState } from "react";
import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatDate, formatWon } from "../../utils/text/format";
import { formatEstimate, formatWorkHours } from "../../utils/text/hiringText";
import { Fold, LabelledValue, Panel, Stack, Text } from "../ui";

/** Lists the parts of the pay, what is deducted, and what the sum assumes. */
function Working({ pay }) {
	const { t } = useTranslation();
	const styles = useStyles();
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
		<Stack gap="sm">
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
		</Stack>
	);
}

/**
 * Shows what a worker hired now would earn from a post, using the same calculation as the owner's
 * cost estimate. The working is a tap away.
 */
export default function ExpectedPay({ post }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const [openedAt] = useState(Date.now);
	const firstDay = firstDayLeft(post, openedAt);
	if (!firstDay) return null;

	const pay = expectedPay({ ...post, fiveOrMoreStaff: post.shop.fiveOrMoreStaff }, firstDay, rates);
	const summary = t(pay.net < pay.gross ? "posts.expected.net" : "posts.expected.gross", {
		amount: formatWon(pay.net),
	});
	return (
		<Panel>
			<Fold icon="wallet" label={t(`hiring.pay.title.${pay.span}`)} hint={summary}>
				<Working pay={pay} />
			</Fold>
		</Panel>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	parts: { paddingLeft: space.md, borderLeftWidth: size.hairline, borderLeftColor: colors.outline },
}));
