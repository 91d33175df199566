import { useState } from "react";
import { latestTermsOf } from "../../hooks/applications/seenTerms";
import { useAcceptForm, useDeclining } from "../../hooks/applications/useOffers";
import { useClashes } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { FormDialog } from "../form";
import PostLines from "../posts/PostLines";
import ClashWarning from "../shifts/ClashWarning";
import { Button } from "../ui";
import ConsentFields, { useAsksConsent } from "./ConsentFields";

/**
 * The Decline and Accept buttons for an offer. Accept takes one tap, unless there is a box to tick
 * or a clashing shift to warn about, in which case it opens a dialog first.
 */
export default function OfferAnswers({ card }) {
	const { t } = useTranslation();
	const [isAsking, setAsking] = useState(false);
	const close = () => setAsking(false);
	const form = useAcceptForm(card, close);
	const declining = useDeclining(card.offer);
	const asksConsent = useAsksConsent(card.post);
	const clashes = useClashes(latestTermsOf(card));
	return (
		<>
			<Button
				grow
				kind="quiet"
				label={t("people.mine.decline")}
				busy={declining.pending}
				onPress={declining.run}
			/>
			<Button
				grow
				label={t("people.mine.accept")}
				busy={form.pending}
				onPress={asksConsent || clashes.length > 0 ? () => setAsking(true) : form.submit}
			/>
			{isAsking && (
				<FormDialog
					form={form}
					title={t("people.mine.acceptTitle")}
					submitLabel={t("people.mine.acceptOffer")}
					onClose={close}
				>
					<PostLines post={latestTermsOf(card)} />
					<ClashWarning clashes={clashes} />
					<ConsentFields form={form} post={card.post} />
				</FormDialog>
			)}
		</>
	);
}
