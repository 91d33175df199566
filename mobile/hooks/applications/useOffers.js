import { acceptSchemaFor } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import {
	changeOffer,
	fetchMyOffers,
	fetchOffer,
	fetchOfferedMarks,
} from "../../services/offerService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useSchemaForm } from "../shared/useSchemaForm";
import { latestTermsOf, wasTurnedDown, writeOnSeenTerms } from "./seenTerms";

export const useMyOffers = (status) =>
	usePagedQuery(["offers", "mine", status], (cursor) => fetchMyOffers({ status, cursor }));

export const useOffer = (id) =>
	useQuery({ queryKey: ["offers", "one", id], queryFn: () => fetchOffer(id) });

/** Returns a function that takes a post's id and lists the `seekers` who have been offered it. */
export function useAlreadyOffered(seekers) {
	const seekerIds = seekers.map((seeker) => seeker.seekerId);
	const { data: marks = [] } = useQuery({
		queryKey: ["offers", "marks", seekerIds],
		queryFn: () => fetchOfferedMarks(seekerIds),
		meta: { stored: false },
	});
	return (postId) =>
		seekers.filter(({ seekerId }) =>
			marks.some((mark) => mark.postId === postId && mark.seekerId === seekerId),
		);
}

/** The form that accepts the offer on a seeker's `card`, and then opens its chat. */
export function useAcceptForm(card, onDone) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const seen = latestTermsOf(card);
	const asking = { postId: card.postId, seen, confirmLabel: t("people.mine.acceptAnyway") };
	return useSchemaForm({
		schema: acceptSchemaFor(card.post),
		defaultValues: { confirmsAdult: false, sharesPhone: false },
		save: (answers) =>
			writeOnSeenTerms(asking, (seenTerms) =>
				changeOffer(card.offer.id, { ...answers, seenTerms, status: "accepted" }),
			),
		changes: ["offers", "applications", "threads"],
		success: t("people.mine.accepted"),
		onRefused: wasTurnedDown,
		onDone({ threadId }) {
			onDone();
			navigation.navigate("ChatRoom", { id: threadId }, { pop: true });
		},
	});
}

export function useDeclining(offer) {
	const { t } = useTranslation();
	return useAction(() => changeOffer(offer.id, { status: "declined" }), {
		changes: ["offers", "applications"],
		ask: {
			title: t("people.mine.declineTitle"),
			message: t("people.mine.declineMessage"),
			confirmLabel: t("people.mine.decline"),
			destructive: true,
		},
	});
}

/** Lets the owner take back the unanswered offer on a card, after asking. */
export function useTakingBack({ offer, displayName: name }) {
	const { t } = useTranslation();
	return useAction(() => changeOffer(offer.id, { status: "expired" }), {
		changes: ["offers"],
		ask: {
			title: t("people.offer.takeBackTitle", { name }),
			message: t("people.offer.takeBackMessage"),
			confirmLabel: t("people.offer.takeBack"),
			cancelLabel: t("people.mine.keep"),
			destructive: true,
		},
	});
}
