import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";

const isInTheRunning = ({ applicationStatus, offerStatus }) =>
	offerStatus === "accepted" || ["submitted", "reviewed", "hired"].includes(applicationStatus);

const canBeOffered = (talent, onOffer) => Boolean(onOffer && !talent.offerStatus);

export const hasTalentAction = (talent, onOffer) =>
	isInTheRunning(talent) || canBeOffered(talent, onOffer);

/**
 * Draws the owner's next step with a visible profile, which calls `onOffer`. If the seeker has
 * already applied or accepted, it calls `onReview` to open the screen where the owner decides. With
 * `whole`, for a sheet, the step stands out and an applicant can still be sent an offer.
 */
export default function TalentAction({ talent, whole, onOffer, onReview }) {
	const { t } = useTranslation();
	const main = whole ? "primary" : "quiet";
	const offer = (kind) => (
		<Button grow kind={kind} label={t("people.offer.action")} onPress={() => onOffer(talent)} />
	);
	if (!isInTheRunning(talent)) return offer(main);
	return (
		<>
			{whole && canBeOffered(talent, onOffer) && offer("quiet")}
			<Button grow kind={main} label={t("publishing.applicants")} onPress={onReview} />
		</>
	);
}
