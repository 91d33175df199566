import { useNavigation } from "@react-navigation/native";
import { useHire, useSide } from "../../hooks/hires/useHires";
import { useDue } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import EndingPanel from "../hires/EndingPanel";
import HireHeading from "../hires/HireHeading";
import LastDayHistory from "../hires/LastDayHistory";
import ReportNoteRow from "../hires/ReportNoteRow";
import TermsPanel from "../hires/TermsPanel";
import WorkerChoices from "../hires/WorkerChoices";
import Workplace from "../hires/Workplace";
import HirePapers from "../papers/HirePapers";
import CallButton from "../people/CallButton";
import ChatButton from "../people/ChatButton";
import FeedbackPanel from "../reputation/FeedbackPanel";
import { LastUpdated, QueryScreen } from "../shared";
import HireShifts from "../shifts/HireShifts";
import { Button, Screen } from "../ui";

function HireScreen({ hire, query }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOwner = useSide(hire) === "owner";
	const toSign = useDue().toSign.find(({ hireId }) => hireId === hire.id);
	const other = isOwner ? hire.worker : hire.owner;
	const workerName = hire.worker.deleted ? t("hires.deletedUser") : hire.worker.displayName;
	const stands = hire.status !== "cancelled";
	const footer = hire.chat && !other.deleted && (
		<>
			<CallButton phone={other.phone} />
			<ChatButton kind="primary" compact={Boolean(toSign)} {...hire.chat} />
			{toSign && (
				<Button
					grow
					label={t("hires.sign")}
					onPress={() => navigation.navigate("Contract", { id: toSign.id })}
				/>
			)}
		</>
	);
	return (
		<Screen scroll title={isOwner ? workerName : hire.terms.shopName} footer={footer}>
			<LastUpdated query={query} />
			<HireHeading hire={hire} namesShop={isOwner} />
			{!isOwner && stands && <Workplace hire={hire} />}
			{stands && <HireShifts hire={hire} />}
			<HirePapers hire={hire} />
			<TermsPanel hire={hire} />
			{isOwner && hire.status === "active" && <ReportNoteRow hire={hire} />}
			<FeedbackPanel hireId={hire.id} />
			{!isOwner && stands && !other.deleted && <WorkerChoices hire={hire} />}
			<EndingPanel hire={hire} />
			<LastDayHistory hire={hire} />
		</Screen>
	);
}

/** One hire, as its owner or its worker sees it. */
export default function Hire({ route }) {
	const { t } = useTranslation();
	const query = useHire(route.params.id);
	return (
		<QueryScreen query={query} title={t("hires.title")}>
			{(hire) => <HireScreen hire={hire} query={query} />}
		</QueryScreen>
	);
}
