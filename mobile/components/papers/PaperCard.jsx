import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useSide } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate, formatWon } from "../../utils/text/format";
import { contractStage, formatPeriod, nameOf, payslipStage } from "../../utils/text/paperText";
import { Card, Fact, Stack, Text } from "../ui";
import StageBadge, { STAGE_HUES } from "./StageBadge";

/** The version is named only once there has been more than one. */
function describeContract(t, { firstDay, version }) {
	const from = t("posts.from", { start: formatDate(firstDay) });
	return version > 1 ? `${from} · ${t("papers.contract.version", { version })}` : from;
}

/** Shows a contract or payslip in a list, headed by the worker's name or the shop's. */
function PaperCard({ item, kind }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOwner = useSide(item) === "owner";
	const isPayslip = kind === "payslips";
	const stage = isPayslip ? payslipStage(item) : contractStage(item);
	const open = () => navigation.navigate(isPayslip ? "Payslip" : "Contract", { id: item.id });
	return (
		<Card hue={STAGE_HUES[stage]} onPress={open}>
			<Text variant="heading">{isOwner ? nameOf(item.workerName) : item.shopName}</Text>
			<Stack row wrap gap="sm">
				<StageBadge stage={stage} />
				{isPayslip && (
					<Fact strong icon="cash-outline">
						{formatWon(item.net)}
					</Fact>
				)}
				<Fact icon="calendar-outline">
					{isPayslip ? formatPeriod(item) : describeContract(t, item)}
				</Fact>
			</Stack>
		</Card>
	);
}

export default memo(PaperCard);
