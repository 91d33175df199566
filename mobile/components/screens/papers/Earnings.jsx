import { monthOf, sumOf } from "@local-part-time-job/domain";
import { useState } from "react";
import { usePapers } from "../../../hooks/papers/usePapers";
import { useEarnings } from "../../../hooks/papers/usePayslips";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDay, formatMinutes, formatWon, today } from "../../../utils/text/format";
import { formatSigned } from "../../../utils/text/paperText";
import { QueryView } from "../../shared";
import MonthStepper from "../../shared/MonthStepper";
import {
	Banner,
	Button,
	EmptyState,
	HeroFigure,
	LabelledValue,
	Panel,
	Row,
	Screen,
} from "../../ui";

const AS_WORKER = { as: "worker" };

function Days({ days, gross }) {
	const { t } = useTranslation();
	// The days may not add up to the total, because allowances belong to no single day and each day's
	// pay is rounded separately.
	const rest = gross - sumOf(days, "pay");
	const hintOf = ({ shopName, minutes }) =>
		`${shopName} · ${minutes > 0 ? formatMinutes(minutes) : t("papers.earnings.paidDayOff")}`;
	return (
		<Panel title={t("papers.earnings.byDay")} icon="calendar">
			{days.map((day) => (
				<LabelledValue
					key={day.hireId + day.date}
					label={formatDay(day.date)}
					value={formatWon(day.pay)}
					hint={hintOf(day)}
				/>
			))}
			{rest !== 0 && (
				<LabelledValue
					label={t(rest > 0 ? "papers.earnings.allowances" : "papers.earnings.rounding")}
					value={formatSigned(rest)}
				/>
			)}
		</Panel>
	);
}

export default function Earnings({ navigation }) {
	const { t } = useTranslation();
	const [month, setMonth] = useState(monthOf(today()));
	const query = useEarnings(month);
	// Fetching both lists here also caches them on the phone, so that they can be opened offline.
	const lists = {
		payslips: usePapers("payslips", AS_WORKER),
		contracts: usePapers("contracts", AS_WORKER),
	};
	const kinds = Object.keys(lists).filter((kind) => lists[kind].data?.length > 0);
	return (
		<Screen
			scroll
			title={t("papers.earnings.title")}
			top={<MonthStepper month={month} onChange={setMonth} />}
		>
			<QueryView query={query}>
				{({ gross, issued, minutes, unsettled }) => (
					<>
						{gross > 0 ? (
							<HeroFigure
								label={t("papers.earnings.gross")}
								value={formatWon(gross)}
								cells={[
									{ label: t("papers.payslip.minutes"), value: formatMinutes(minutes) },
									issued > 0 && { label: t("papers.earnings.issued"), value: formatWon(issued) },
								].filter(Boolean)}
							/>
						) : (
							<EmptyState
								icon="wallet-outline"
								title={t("papers.earnings.empty")}
								hint={t("papers.earnings.emptyHint")}
							/>
						)}
						{unsettled > 0 && (
							<Banner message={t("papers.unsettled", { total: unsettled })}>
								<Button
									kind="link"
									label={t("shifts.propose.enter")}
									onPress={() => navigation.navigate("Shifts", { view: "unsettled" })}
								/>
							</Banner>
						)}
					</>
				)}
			</QueryView>
			{kinds.length > 0 && (
				<Panel gap="xs">
					{kinds.map((list) => (
						<Row
							key={list}
							icon={list === "payslips" ? "receipt" : "document-text"}
							label={t(`papers.kind.${list}`)}
							onPress={() => navigation.navigate("Papers", { ...AS_WORKER, list })}
						/>
					))}
				</Panel>
			)}
			{query.data?.gross > 0 && <Days days={query.data.days} gross={query.data.gross} />}
		</Screen>
	);
}
