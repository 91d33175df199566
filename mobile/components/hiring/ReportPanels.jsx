import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { formatEstimate, formatWait } from "../../utils/text/hiringText";
import {
	Bar,
	Button,
	EmptyState,
	HeroFigure,
	LabelledValue,
	Panel,
	Stack,
	StatTile,
	Text,
} from "../ui";
import StaffPanel from "./StaffPanel";

const FUNNEL_HUES = { views: "slate", applications: "sky", offers: "violet", hires: "green" };
const STAGES = Object.keys(FUNNEL_HUES);

const WAITS = {
	minutesToFirstApplicant: { name: "toApplicant", icon: "flash", hue: "sky" },
	minutesToHire: { name: "toHire", icon: "checkmark-circle", hue: "green" },
};

const countedIn = (record, fields) => fields.filter((field) => record[field] > 0);

function Budget({
	report: { plannedCost, monthlyBudget, isEstimate, advertPrice, notSpent, published },
	onEdit,
}) {
	const { t } = useTranslation();
	if (!onEdit && !monthlyBudget && !notSpent) return null;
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
			{notSpent > 0 && (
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
	const most = Math.max(1, ...STAGES.map((stage) => report[stage]));
	return (
		<Panel title={t("hiring.report.funnel")} icon="funnel">
			{countedIn(report, STAGES).map((stage) => (
				<Stack key={stage} gap="xs">
					<LabelledValue label={t(`hiring.report.${stage}`)} value={report[stage]} />
					<Bar share={report[stage] / most} hue={FUNNEL_HUES[stage]} />
				</Stack>
			))}
			{report.linkViews > 0 && (
				<LabelledValue label={t("finding.share.views")} value={report.linkViews} />
			)}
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
					value={post.plannedCost > 0 ? formatEstimate(post.plannedCost, isEstimate) : undefined}
					hint={countedIn(post, STAGES)
						.map((stage) => `${t(`hiring.report.${stage}`)} ${post[stage]}`)
						.join(" · ")}
				/>
			))}
			{postCount > posts.length && (
				<Text tone="secondary">{t("hiring.report.more", { total: postCount })}</Text>
			)}
		</Panel>
	);
}

function Waits({ report }) {
	const { t } = useTranslation();
	const known = Object.entries(WAITS).filter(([field]) => report[field] !== null);
	if (known.length === 0) return null;
	return (
		<Stack row>
			{known.map(([field, { name, ...look }]) => (
				<StatTile
					key={field}
					{...look}
					label={t(`hiring.report.${name}`)}
					value={formatWait(report[field])}
				/>
			))}
		</Stack>
	);
}

/**
 * Shows one shop's month, and leaves out any figure or panel that has nothing to say. `figure`
 * leads in place of the planned cost, `children` follow it, and `files` come last. Without
 * `onEditBudget` the budget cannot be changed.
 */
export default function ReportPanels({ report, figure, files, children, onEditBudget }) {
	const { t } = useTranslation();
	const budget = <Budget report={report} onEdit={onEditBudget} />;
	if (report.postCount === 0) {
		return (
			<>
				<EmptyState
					icon="document-text-outline"
					title={t("hiring.report.empty")}
					hint={onEditBudget && t("hiring.report.emptyHint")}
				/>
				{budget}
			</>
		);
	}
	return (
		<>
			{figure || (
				<HeroFigure
					label={t("hiring.report.planned")}
					value={formatEstimate(report.plannedCost, report.isEstimate)}
					cells={countedIn(report, ["published", "applications", "hires"]).map((name) => ({
						label: t(`hiring.report.${name}`),
						value: report[name],
					}))}
				/>
			)}
			{children}
			{budget}
			{report.staff.length > 0 && <StaffPanel staff={report.staff} />}
			{countedIn(report, [...STAGES, "linkViews"]).length > 0 && <Funnel report={report} />}
			<Waits report={report} />
			<Posts report={report} />
			{files}
		</>
	);
}
