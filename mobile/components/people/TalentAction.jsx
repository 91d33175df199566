import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";

const isInTheRunning = ({ applicationStatus, offerStatus }) =>
	offerStatus === "accepted" || ["submitted", "reviewed", "hired"].includes(applicationStatus);

export const hasTalentAction = (talent, onOffer) =>
	isInTheRunning(talent) || Boolean(onOffer && !talent.offerStatus);

/**
 * Draws the owner's one next step with a visible profile. If the seeker has already applied or
 * accepted, it calls `onReview` to open the screen where the owner decides. Otherwise it calls
 * `onOffer`.
 */
export default function TalentAction({ talent, kind, onOffer, onReview }) {
	const { t } = useTranslation();
	if (isInTheRunning(talent))
		return <Button grow kind={kind} label={t("publishing.applicants")} onPress={onReview} />;
	return (
		<Button grow kind={kind} label={t("people.offer.action")} onPress={() => onOffer(talent)} />
	);
}
