import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDue } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDay } from "../../utils/text/format";
import { nameOf } from "../../utils/text/paperText";
import { Button, Panel, Row } from "../ui";

const ROWS_AT_FIRST = 3;

/** Lists on the dashboard the workers who are owed a payslip or have no signed contract. */
export default function PapersDue({ shopId }) {
	const { t } = useTranslation();
	const { navigate } = useNavigation();
	const [isOpen, setOpen] = useState(false);
	const { withoutContract, withoutPayslip } = useDue();
	const atShop = (hire) => !shopId || hire.shopId === shopId;
	const rows = [
		...withoutPayslip.filter(atShop).map(({ hireId, workerName }) => ({
			id: `payslip ${hireId}`,
			icon: "receipt-outline",
			label: t("papers.due.payslip", { name: nameOf(workerName) }),
			onPress: () => navigate("PayslipEditor", { hireId }),
		})),
		...withoutContract.filter(atShop).map(({ hireId, workerName: name, firstDay, offeredId }) => ({
			id: `contract ${hireId}`,
			icon: offeredId ? "hourglass-outline" : "create-outline",
			label: t(offeredId ? "papers.due.unsigned" : "papers.due.contract", { name }),
			hint: t("posts.from", { start: formatDay(firstDay) }),
			onPress: () =>
				offeredId
					? navigate("Contract", { id: offeredId })
					: navigate("ContractEditor", { hireId }),
		})),
	];
	if (rows.length === 0) return null;
	const shown = isOpen ? rows : rows.slice(0, ROWS_AT_FIRST);
	return (
		<Panel gap="xs">
			{shown.map(({ id, ...row }) => (
				<Row key={id} {...row} />
			))}
			{shown.length < rows.length && (
				<Button
					kind="link"
					label={t("papers.due.more", { total: rows.length - shown.length })}
					onPress={() => setOpen(true)}
				/>
			)}
		</Panel>
	);
}
