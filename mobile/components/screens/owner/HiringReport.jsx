import { addMonths, monthOf } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useReport, useReportExport } from "../../../hooks/hiring/useHiring";
import { today } from "../../../utils/text/format";
import { formatMonth } from "../../../utils/text/hiringText";
import BudgetDialog from "../../hiring/BudgetDialog";
import ReportPanels from "../../hiring/ReportPanels";
import ShopChoice from "../../shops/ShopChoice";
import ShopTool from "../../hiring/ShopTool";
import { QueryView } from "../../shared";
import { Button, IconButton, Screen, Stack, Text } from "../../ui";

function Report({ chosen, title }) {
	const { t } = useTranslation();
	const { shop } = chosen;
	const [month, setMonth] = useState(monthOf(today()));
	const [budget, editBudget] = useState(null);
	const query = useReport(shop.id, month);
	const csv = useReportExport(shop.id, month);
	const isFinished = month < monthOf(today());
	const step = (months) => () => setMonth(addMonths(month, months));

	return (
		<Screen
			scroll
			title={title}
			top={
				<>
					<ShopChoice chosen={chosen} />
					<Stack row>
						<IconButton
							filled
							icon="chevron-back"
							label={t("hiring.report.earlier")}
							onPress={step(-1)}
						/>
						<Text variant="heading" center grow>
							{formatMonth(month)}
						</Text>
						<IconButton
							filled
							icon="chevron-forward"
							label={t("hiring.report.later")}
							onPress={step(1)}
						/>
					</Stack>
				</>
			}
			footer={
				query.data?.postCount > 0 && (
					<Button
						grow
						icon="share-outline"
						label={t("hiring.report.export")}
						busy={csv.pending}
						onPress={csv.run}
					/>
				)
			}
		>
			<QueryView query={query}>
				{(report) => (
					<ReportPanels
						report={report}
						onEditBudget={isFinished ? undefined : () => editBudget(report)}
					/>
				)}
			</QueryView>
			{budget && <BudgetDialog shopId={shop.id} budget={budget} onClose={() => editBudget(null)} />}
		</Screen>
	);
}

export default function HiringReport() {
	return <ShopTool body={Report} />;
}
