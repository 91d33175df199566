import { useRejecting, useReviewing } from "../../hooks/applications/useApplicants";
import { useTakingBack } from "../../hooks/applications/useOffers";
import { useHireCancelling } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import HireButton from "../hires/HireButton";
import ContractButton from "../papers/ContractButton";
import { Button, Fact, Stack } from "../ui";
import ChatButton, { chatOf } from "./ChatButton";

const Quiet = ({ label, action }) => (
	<Button grow kind="quiet" label={label} disabled={action.pending} onPress={action.run} />
);

function Undecided({ card, onHire }) {
	const { t } = useTranslation();
	return (
		<>
			<Quiet label={t("people.applicants.reject")} action={useRejecting(card)} />
			<Button grow label={t("people.applicants.hire")} onPress={() => onHire(card)} />
		</>
	);
}

export function CancelHireButton({ hire }) {
	const { t } = useTranslation();
	return <Quiet label={t("hires.cancel.owner.action")} action={useHireCancelling(hire)} />;
}

function Hired({ card: { hire } }) {
	return (
		<>
			<HireButton kind="quiet" hire={hire} />
			<ContractButton hire={hire} />
		</>
	);
}

function Ended({ card, onHire }) {
	const { t } = useTranslation();
	return (
		<>
			<Button
				grow
				kind="quiet"
				label={t("people.applicants.hireAgain")}
				onPress={() => onHire(card)}
			/>
			<HireButton kind="quiet" hire={card.hire} />
		</>
	);
}

function Rejected({ card }) {
	const { t } = useTranslation();
	return <Quiet label={t("people.applicants.reconsider")} action={useReviewing(card)} />;
}

function Offered({ card }) {
	const { t } = useTranslation();
	return <Quiet label={t("people.offer.takeBack")} action={useTakingBack(card)} />;
}

/** Shows an unanswered offer on the sheet of a seeker who has also applied to the post. */
export function WaitingOffer({ card }) {
	const { t } = useTranslation();
	const takingBack = useTakingBack(card);
	return (
		<Stack row wrap gap="xs" justify="space-between">
			<Fact icon="paper-plane-outline">{t("people.offer.waiting")}</Fact>
			<Button
				kind="link"
				label={t("people.offer.takeBack")}
				disabled={takingBack.pending}
				onPress={takingBack.run}
			/>
		</Stack>
	);
}

const ACTIONS = {
	submitted: Undecided,
	reviewed: Undecided,
	hired: Hired,
	ended: Ended,
	rejected: Rejected,
	offered: Offered,
};

export const hasActions = ({ standing }) => standing in ACTIONS;

/**
 * What the owner can do about one applicant. The buttons change as the standing does, so a double
 * tap could land on a different one. That is why each action that cannot be undone asks first.
 */
export default function ApplicantActions({ card, onHire }) {
	const Actions = ACTIONS[card.standing];
	return (
		<>
			{card.standing !== "offered" && <ChatButton compact {...chatOf(card)} />}
			<Actions card={card} onHire={onHire} />
		</>
	);
}
