import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDue } from "../../hooks/papers/usePapers";
import { usePostSummary } from "../../hooks/posts/usePosts";
import { useToday } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDay } from "../../utils/text/format";
import { nameOf } from "../../utils/text/paperText";
import { Button, Panel, Row } from "../ui";

const ROWS_AT_FIRST = 3;

/** Lists everything that waits for the owner as the props of Rows, the most pressing first. */
function useChores() {
	const { t } = useTranslation();
	const { navigate } = useNavigation();
	const { data: day } = useToday();
	const toReview = usePostSummary().data?.newApplicantCount;
	// An answer that an earlier release stored on the device has no `toCorrect`.
	const { withoutContract, withoutPayslip, toCorrect = [] } = useDue();
	const shifts = (view, icon, count) =>
		count > 0 && {
			id: view,
			icon,
			label: t(`shifts.waiting.${view}`, { count }),
			onPress: () => navigate("Shifts", { view }),
		};
	return [
		shifts("gaps", "megaphone-outline", day?.laterGaps),
		toReview > 0 && {
			id: "applicants",
			icon: "people-outline",
			label: t("publishing.toReview", { count: toReview }),
			onPress: () => navigate("Applicants", { standing: "submitted" }),
		},
		shifts("unsettled", "time-outline", day?.unsettled),
		...toCorrect.map(({ id, workerName }) => ({
			id: `correct ${id}`,
			icon: "alert-circle-outline",
			label: t("papers.payslip.correct"),
			hint: nameOf(workerName),
			onPress: () => navigate("Payslip", { id }),
		})),
		...withoutPayslip.map(({ hireId, workerName }) => ({
			id: `payslip ${hireId}`,
			icon: "receipt-outline",
			label: t("papers.due.payslip", { name: nameOf(workerName) }),
			onPress: () => navigate("PayslipEditor", { hireId }),
		})),
		...withoutContract.map(({ hireId, workerName: name, firstDay, offeredId }) => ({
			id: `contract ${hireId}`,
			icon: offeredId ? "hourglass-outline" : "create-outline",
			label: t(offeredId ? "papers.due.unsigned" : "papers.due.contract", { name }),
			hint: t("posts.from", { start: formatDay(firstDay) }),
			onPress: () =>
				offeredId
					? navigate("Contract", { id: offeredId })
					: navigate("ContractEditor", { hireId }),
		})),
	].filter(Boolean);
}

/** Shows the dashboard's one list of things to do, which covers all of the owner's shops. */
export default function Chores() {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	const rows = useChores();
	if (rows.length === 0) return null;
	// A button that stood for a single row would take as much room as that row.
	const shown = isOpen || rows.length === ROWS_AT_FIRST + 1 ? rows : rows.slice(0, ROWS_AT_FIRST);
	return (
		<Panel gap="sm">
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
