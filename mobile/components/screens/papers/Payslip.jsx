import { useNavigation } from "@react-navigation/native";
import { useSide } from "../../../hooks/hires/useHires";
import { usePaper } from "../../../hooks/papers/usePapers";
import { usePayslipMark } from "../../../hooks/papers/usePayslips";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDate, formatWon } from "../../../utils/text/format";
import { payslipPage } from "../../../utils/text/paperPages";
import {
	formatPeriod,
	formatSigned,
	headingRows,
	hourRows,
	nameOf,
	payslipStage,
} from "../../../utils/text/paperText";
import Lines from "../../papers/Lines";
import PrintButtons from "../../papers/PrintButtons";
import Receipt from "../../papers/Receipt";
import StageBadge from "../../papers/StageBadge";
import { LastUpdated, QueryScreen } from "../../shared";
import { Banner, Button, Fold, LabelledValue, Panel, Screen, Stack, Text } from "../../ui";
import DoubleTapShield from "../../ui/DoubleTapShield";

function PayslipScreen({ payslip, query }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, hireId, replaces, replacedBy } = payslip;
	const isOwner = useSide(payslip) === "owner";
	const marking = usePayslipMark(id);
	const mark = isOwner ? "paid" : "received";
	const isMarked = Boolean(payslip[`${mark}At`]);
	const mustCorrect = isOwner && payslip.needsCorrection;
	const toggle = { busy: marking.pending, onPress: () => marking.run({ [mark]: !isMarked }) };
	const open = (other) => () => navigation.setParams({ id: other });
	const correct = () => navigation.navigate("PayslipEditor", { hireId, replaces: id });
	return (
		<Screen
			scroll
			title={t("papers.payslip.title")}
			actions={<PrintButtons page={() => payslipPage(payslip)} name={`payslip-${payslip.to}`} />}
			footer={
				!replacedBy &&
				(mustCorrect || !isMarked) && (
					<>
						{mustCorrect ? (
							<Button grow label={t("papers.payslip.correct")} onPress={correct} />
						) : (
							<Button grow label={t(`papers.payslip.mark.${mark}`)} {...toggle} />
						)}
						<DoubleTapShield />
					</>
				)
			}
		>
			<LastUpdated query={query} />
			<Stack row wrap gap="sm">
				<StageBadge stage={payslipStage(payslip)} />
				<Text variant="caption" tone="secondary">
					{t("papers.payslip.payDate")} {formatDate(payslip.payDate)}
				</Text>
			</Stack>
			{replacedBy && (
				<Banner hue="slate" message={t("papers.payslip.wasReplaced")}>
					<Button
						kind="link"
						label={t("papers.payslip.openCorrection")}
						onPress={open(replacedBy)}
					/>
				</Banner>
			)}
			{payslip.needsCorrection && (
				<Banner icon="warning" message={t("papers.payslip.needsCorrection")} />
			)}
			{replaces && !replacedBy && !isMarked && (
				<Banner
					message={t("papers.payslip.difference", {
						amount: formatSigned(payslip.net - payslip.replacedNet),
					})}
				/>
			)}
			<Receipt
				figures={payslip}
				household={payslip.household}
				note={`${isOwner ? nameOf(payslip.workerName) : payslip.shopName}\n${formatPeriod(payslip)}`}
			/>
			<Panel gap="sm">
				<Fold icon="list" label={t("papers.payslip.details")} hint={isOwner && payslip.shopName}>
					<Lines minor rows={[...headingRows(payslip), ...hourRows(payslip)]} />
				</Fold>
				{isOwner && (
					<LabelledValue
						label={t("papers.payslip.ownerCost")}
						value={formatWon(payslip.ownerCost)}
					/>
				)}
			</Panel>
			{replaces && (
				<Button kind="quiet" label={t("papers.payslip.openReplaced")} onPress={open(replaces)} />
			)}
			{mustCorrect && !isMarked && (
				<Button kind="quiet" label={t("papers.payslip.mark.paid")} {...toggle} />
			)}
			{!replacedBy && isOwner && !mustCorrect && (
				<Button kind="quiet" label={t("papers.payslip.correct")} onPress={correct} />
			)}
			{!replacedBy && isMarked && (
				<Button kind="link" label={t(`papers.payslip.unmark.${mark}`)} {...toggle} />
			)}
		</Screen>
	);
}

export default function Payslip({ route }) {
	const { t } = useTranslation();
	const query = usePaper("payslips", route.params.id);
	return (
		<QueryScreen query={query} title={t("papers.payslip.title")}>
			{(payslip) => <PayslipScreen key={payslip.id} payslip={payslip} query={query} />}
		</QueryScreen>
	);
}
