import { monthOf, sumOf } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { usePayroll, usePayrollIssuing } from "../../../hooks/papers/usePayslips";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDate, formatWon, today } from "../../../utils/text/format";
import { formatPeriod, nameOf } from "../../../utils/text/paperText";
import { QueryList } from "../../shared";
import MonthStepper from "../../shared/MonthStepper";
import { Badge, Button, Card, EmptyState, HeroFigure, Screen, Stack, Text } from "../../ui";

const keyOf = ({ hireId, from }) => hireId + from;

const Unpaid = memo(function Unpaid({ item }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { hireId, from, to, isReady } = item;
	return (
		<Card
			hue={isReady ? "green" : "amber"}
			onPress={() => navigation.navigate("PayslipEditor", { hireId, from, to })}
		>
			<Stack row wrap gap="sm" justify="space-between">
				<Text variant="heading">{nameOf(item.workerName)}</Text>
				{isReady ? (
					<Text variant="heading" tone="accent">
						{formatWon(item.net)}
					</Text>
				) : (
					<Badge hue="amber" label={t("papers.question.title")} />
				)}
			</Stack>
			<Text variant="caption" tone="secondary">
				{item.shopName} · {formatPeriod(item)}
				{"\n"}
				{t("papers.payroll.paidOn", { date: formatDate(item.payDate) })}
				{item.hasEarlyMinutes && ` · ${t("papers.payroll.early")}`}
			</Text>
		</Card>
	);
});

/**
 * Lists a month's work that is not on a payslip yet. The owner can issue the payslips one by one or
 * all at once.
 */
export default function Payroll({ navigation, route }) {
	const { t } = useTranslation();
	const [month, setMonth] = useState(route.params?.month ?? monthOf(today()));
	const query = usePayroll({ month, shopId: route.params?.shopId });
	const ready = query.data?.filter(({ isReady }) => isReady) ?? [];
	const issuing = usePayrollIssuing(ready);
	const header = ready.length > 0 && (
		<HeroFigure
			label={t("papers.payroll.toPay")}
			value={formatWon(sumOf(ready, "net"))}
			note={`${t("papers.payslip.gross")} ${formatWon(sumOf(ready, "gross"))}`}
		/>
	);
	const issued = (
		<Button
			kind="link"
			label={t("papers.payroll.issued")}
			onPress={() => navigation.navigate("Papers", { as: "owner" })}
		/>
	);
	return (
		<Screen
			title={t("hiring.tools.Payroll")}
			actions={issued}
			top={<MonthStepper month={month} onChange={setMonth} />}
			footer={
				ready.length > 0 && (
					<Button
						grow
						label={t("papers.payroll.issueAll", { total: ready.length })}
						busy={issuing.pending}
						onPress={issuing.run}
					/>
				)
			}
		>
			<QueryList
				query={query}
				row={Unpaid}
				keyOf={keyOf}
				header={header}
				empty={
					<EmptyState
						icon="receipt-outline"
						title={t("papers.payroll.empty")}
						hint={t("papers.payroll.emptyHint")}
					/>
				}
			/>
		</Screen>
	);
}
