import { isAgencyRider } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useSide } from "../../hooks/hires/useHires";
import { usePapers } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon, today } from "../../utils/text/format";
import { contractStage, formatPeriod, payslipStage } from "../../utils/text/paperText";
import { Button, Panel, Row } from "../ui";

/** Shows a hire's latest contract and payslip, and gives the owner buttons to write new ones. */
export default function HirePapers({ hire }) {
	const { t } = useTranslation();
	const { navigate } = useNavigation();
	const hireId = hire.id;
	const contracts = usePapers("contracts", { hireId }).data;
	const payslips = usePapers("payslips", { hireId }).data;
	const mayWrite = useSide(hire) === "owner" && hire.status !== "cancelled";
	if (!contracts || !payslips || (!mayWrite && contracts.length + payslips.length === 0))
		return null;

	const [[contract], [payslip]] = [contracts, payslips];
	const lacksContract =
		(!contract || contract.isOutdated) && !hire.worker.deleted && !isAgencyRider(hire.terms);
	return (
		<Panel title={t("papers.title")} icon="document-text">
			{contract && (
				<Row
					label={t("papers.contract.title")}
					hint={t(`papers.stage.${contractStage(contract)}`)}
					onPress={() => navigate("Contract", { id: contract.id })}
				/>
			)}
			{payslip && (
				<Row
					label={t("papers.payslip.title")}
					hint={[
						formatPeriod(payslip),
						formatWon(payslip.net),
						t(`papers.stage.${payslipStage(payslip)}`),
					].join(" · ")}
					onPress={() => navigate("Payslip", { id: payslip.id })}
				/>
			)}
			{Math.max(contracts.length, payslips.length) > 1 && (
				<Row label={t("papers.earlier")} onPress={() => navigate("Papers", { hireId })} />
			)}
			{mayWrite && lacksContract && (
				<Button
					kind="quiet"
					label={t("papers.contract.write")}
					onPress={() => navigate("ContractEditor", { hireId })}
				/>
			)}
			{mayWrite && hire.stretches[0].firstDay <= today() && (
				<Button
					kind="quiet"
					label={t("papers.payslip.write")}
					onPress={() => navigate("PayslipEditor", { hireId })}
				/>
			)}
		</Panel>
	);
}
