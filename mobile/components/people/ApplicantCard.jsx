import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useApplicationDecision } from "../../hooks/applications/useApplicants";
import { formatWhen } from "../../utils/text/format";
import { STATUS_HUES } from "../../utils/text/peopleText";
import { Button } from "../ui";
import CandidateCard from "./CandidateCard";
import ChatButton from "./ChatButton";
import Experiences from "./Experiences";
import Quote from "./Quote";
import SentResume from "./SentResume";
import StatusBadges from "./StatusBadges";

const REVIEW = { action: "review", to: "reviewed", kind: "quiet" };
const REJECT = { action: "reject", to: "rejected", kind: "quiet" };
const HIRE = { action: "hire", to: "hired", kind: "primary" };
const UNDO = { action: "undo", to: "reviewed", kind: "quiet" };

const CHOICES = {
	submitted: [REVIEW, REJECT, HIRE],
	reviewed: [REJECT, HIRE],
	hired: [UNDO],
	rejected: [UNDO],
};

function Decisions({ application: { id, status } }) {
	const { t } = useTranslation();
	const decision = useApplicationDecision(id);
	return (
		<>
			<ChatButton compact={status !== "hired"} contextType="application" contextId={id} />
			{CHOICES[status].map(({ action, to, kind }) => (
				<Button
					key={action}
					grow
					kind={kind}
					label={t(`people.applicants.${action}`)}
					disabled={decision.pending}
					onPress={() => decision.run(to)}
				/>
			))}
		</>
	);
}

function ApplicantCard({ item: application }) {
	const { t } = useTranslation();
	const { status, resume, note, createdAt } = application;
	return (
		<CandidateCard
			candidate={application}
			hue={STATUS_HUES[status]}
			badges={
				<StatusBadges
					record={application}
					note={t("people.mine.appliedOn", { when: formatWhen(createdAt) })}
				/>
			}
			actions={status in CHOICES && <Decisions application={application} />}
		>
			<SentResume application={application}>
				<Experiences experiences={resume.experiences} most={2} />
			</SentResume>
			<Quote text={note} />
		</CandidateCard>
	);
}

export default memo(ApplicantCard);
