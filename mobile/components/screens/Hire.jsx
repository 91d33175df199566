import { useHire, usePhoneSharing, useSide } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import EndingPanel from "../hires/EndingPanel";
import HireHeading from "../hires/HireHeading";
import LastDayHistory from "../hires/LastDayHistory";
import ReportPanel from "../hires/ReportPanel";
import TermsPanel from "../hires/TermsPanel";
import HirePapers from "../papers/HirePapers";
import CallButton from "../people/CallButton";
import ChatButton from "../people/ChatButton";
import FeedbackPanel from "../reputation/FeedbackPanel";
import { LastUpdated, QueryScreen } from "../shared";
import HireShifts from "../shifts/HireShifts";
import { Panel, Screen, SwitchRow } from "../ui";

function PhoneSharing({ hire }) {
	const { t } = useTranslation();
	const phone = useUser()?.phone;
	const sharing = usePhoneSharing(hire);
	if (!phone) return null;
	return (
		<Panel>
			<SwitchRow
				label={t("hires.sharePhone")}
				hint={t("hires.sharePhoneHint", { phone })}
				value={hire.sharesPhone}
				onChange={sharing.run}
			/>
		</Panel>
	);
}

function HireScreen({ hire, query }) {
	const { t } = useTranslation();
	const isOwner = useSide(hire) === "owner";
	const other = isOwner ? hire.worker : hire.owner;
	const workerName = hire.worker.deleted ? t("hires.deletedUser") : hire.worker.displayName;
	const footer = hire.chat && !other.deleted && (
		<>
			<CallButton phone={other.phone} />
			<ChatButton kind="primary" {...hire.chat} />
		</>
	);
	return (
		<Screen scroll title={isOwner ? workerName : hire.terms.shopName} footer={footer}>
			<LastUpdated query={query} />
			<HireHeading hire={hire} />
			{hire.status !== "cancelled" && <ReportPanel hire={hire} />}
			{hire.status !== "cancelled" && <HireShifts hire={hire} />}
			<HirePapers hire={hire} />
			<TermsPanel hire={hire} />
			{!isOwner && hire.status === "active" && <PhoneSharing hire={hire} />}
			<FeedbackPanel hireId={hire.id} />
			<LastDayHistory hire={hire} />
			<EndingPanel hire={hire} />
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
