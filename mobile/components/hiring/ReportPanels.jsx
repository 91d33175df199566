import { useTranslation } from "react-i18next";
import { formatWon } from "../../utils/text/format";
import { formatEstimate, formatWait } from "../../utils/text/hiringText";
import { Bar, Button, HeroFigure, LabelledValue, Panel, Stack, StatTile, Text } from "../ui";
import StaffPanel from "./StaffPanel";

const FUNNEL_HUES = { views: "slate", applications: "sky", offers: "violet", hires: "green" };

function Budget({
	report: { plannedCost, monthlyBudget, isEstimate, advertPrice, notSpent, published },
	onEdit,
}) {
	const { t } = useTranslation();
	if (!onEdit && !monthlyBudget && notSpent === null) return null;
	const isOver = plannedCost > monthlyBudget;
	return (
		<Panel title={t("hiring.budget.title")} icon="wallet">
			{monthlyBudget ? (
				<>
					<LabelledValue
						label={t("hiring.budget.monthlyBudget")}
						value={formatWon(monthlyBudget)}
					/>
					<Bar share={plannedCost / monthlyBudget} hue={isOver ? "rose" : "green"} />
					<LabelledValue
						strong
						label={isOver ? t("hiring.budget.over") : t("hiring.budget.left")}
						value={formatEstimate(Math.abs(monthlyBudget - plannedCost), isEstimate)}
					/>
				</>
			) : (
				onEdit && <Text tone="secondary">{t("hiring.budget.none")}</Text>
			)}
			{notSpent !== null && (
				<LabelledValue
					label={t("hiring.report.notSpent")}
					value={formatWon(notSpent)}
					hint={t("hiring.report.notSpentHint", { price: formatWon(advertPrice), published })}
				/>
			)}
			{onEdit && <Button kind="quiet" label={t("hiring.budget.edit")} onPress={onEdit} />}
		</Panel>
	);
}

function Funnel({ report }) {
	const { t } = useTranslation();
	const most = Math.max(1, ...Object.keys(FUNNEL_HUES).map((stage) => report[stage]));
	return (
		<Panel title={t("hiring.report.funnel")} icon="funnel">
			{Object.entries(FUNNEL_HUES).map(([stage, hue]) => (
				<Stack key={stage} gap="xs">
					<LabelledValue label={t(`hiring.report.${stage}`)} value={report[stage]} />
					<Bar share={report[stage] / most} hue={hue} />
				</Stack>
			))}
		</Panel>
	);
}

function Posts({ report: { posts, postCount, isEstimate } }) {
	const { t } = useTranslation();
	return (
		<Panel title={t("hiring.report.byPost")} icon="megaphone">
			{posts.map((post) => (
				<LabelledValue
					key={post.id}
					label={post.deleted ? t("hiring.report.deleted", { title: post.title }) : post.title}
					value={formatEstimate(post.plannedCost, isEstimate && post.plannedCost > 0)}
					hint={Object.keys(FUNNEL_HUES)
						.map((stage) => `${t(`hiring.report.${stage}`)} ${post[stage]}`)
						.join(" · ")}
				/>
			))}
			{postCount === 0 && <Text tone="secondary">{t("hiring.report.empty")}</Text>}
			{postCount > posts.length && (
				<Text tone="secondary">{t("hiring.report.more", { total: postCount })}</Text>
			)}
		</Panel>
	);
}

export default function ReportPanels({ report, onEditBudget }) {
	const { t } = useTranslation();
	return (
		<>
			<HeroFigure
				label={t("hiring.report.planned")}
				value={formatEstimate(report.plannedCost, report.isEstimate)}
				cells={["published", "applications", "hires"].map((name) => ({
					label: t(`hiring.report.${name}`),
					value: report[name],
				}))}
			/>
			<Budget report={report} onEdit={onEditBudget} />
			{report.staff.length > 0 && <StaffPanel staff={report.staff} />}
			<Funnel report={report} />
			<Stack row>
				<StatTile
					icon="flash"
					hue="sky"
					label={t("hiring.report.toApplicant")}
					value={formatWait(report.minutesToFirstApplicant)}
				/>
				<StatTile
					icon="checkmark-circle"
					hue="green"
					label={t("hiring.report.toHire")}
					value={formatWait(report.minutesToHire)}
				/>
			</Stack>
			<Posts report={report} />
		</>
	);
}
