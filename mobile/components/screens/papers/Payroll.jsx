import { monthOf, sumOf } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { usePayroll, usePayrollIssuing } from "../../../hooks/papers/usePayslips";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDate, formatWon, today } from "../../../utils/text/format";
import { formatPeriod, nameOf } from "../../../utils/text/paperText";
import { QueryList } from "../../shared";
import MonthStepper from "../../shared/MonthStepper";
import {
	Badge,
	Button,
	Card,
	EmptyState,
	Fact,
	HeroFigure,
	Panel,
	Row,
	Screen,
	Stack,
	Text,
} from "../../ui";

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
			<Text variant="heading">{nameOf(item.workerName)}</Text>
			<Stack row wrap gap="sm">
				{isReady ? (
					<Fact strong icon="cash-outline">
						{formatWon(item.net)}
					</Fact>
				) : (
					<Badge hue="amber" label={t("papers.question.title")} />
				)}
				<Fact icon="calendar-outline">{formatPeriod(item)}</Fact>
				{item.hasEarlyMinutes && <Badge label={t("papers.payroll.early")} />}
			</Stack>
			<Fact icon="storefront-outline">
				{item.shopName} · {t("papers.payroll.paidOn", { date: formatDate(item.payDate) })}
			</Fact>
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
	const header = (
		<>
			{ready.length > 0 && (
				<HeroFigure
					label={t("papers.payroll.toPay")}
					value={formatWon(sumOf(ready, "net"))}
					cells={[
						{ label: t("papers.payslip.gross"), value: formatWon(sumOf(ready, "gross")) },
						{ label: t("papers.kind.payslips"), value: ready.length },
					]}
				/>
			)}
			<Panel>
				<Row
					icon="folder-open"
					label={t("papers.payroll.issued")}
					onPress={() => navigation.navigate("Papers", { as: "owner" })}
				/>
			</Panel>
		</>
	);
	return (
		<Screen
			title={t("hiring.tools.Payroll")}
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
