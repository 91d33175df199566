import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
	changeOffer,
	fetchMyOffers,
	fetchOffer,
	fetchOfferedMarks,
	fetchSentOffers,
} from "../../services/offerService";
import { useAction } from "../shared/useAction";
import { usePagedQuery } from "../shared/usePagedQuery";

export const useMyOffers = (status) =>
	usePagedQuery(["offers", "mine", status], (cursor) => fetchMyOffers({ status, cursor }));

/** `data` is the offer of a post that the user has received, or null. */
export const useMyOfferOf = (postId) =>
	useQuery({
		queryKey: ["offers", "of", postId],
		queryFn: async () => (await fetchMyOffers({ postId })).items[0] ?? null,
	});

export const useOffer = (id) =>
	useQuery({ queryKey: ["offers", "one", id], queryFn: () => fetchOffer(id) });

export const useSentOffers = (postId, status) =>
	usePagedQuery(["offers", postId, status], (cursor) =>
		fetchSentOffers(postId, { status, cursor }),
	);

/** A function that gives those of `seekers` who have already been offered a post. */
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

export function useOfferAnswers(id) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return {
		accept: useAction(() => changeOffer(id, { status: "accepted" }), {
			changes: ["offers"],
			success: t("people.mine.accepted"),
			onDone: ({ threadId }) => navigation.navigate("ChatRoom", { id: threadId }, { pop: true }),
		}),
		decline: useAction(() => changeOffer(id, { status: "declined" }), {
			changes: ["offers"],
			ask: {
				title: t("people.mine.declineTitle"),
				message: t("people.mine.declineMessage"),
				confirmLabel: t("people.mine.decline"),
				destructive: true,
			},
		}),
	};
}
