import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApplicantCounts, useApplicants } from "../../../hooks/applications/useApplicants";
import { useSentOffers } from "../../../hooks/applications/useOffers";
import { usePost } from "../../../hooks/posts/usePosts";
import ApplicantCard from "../../people/ApplicantCard";
import ApplicantChoices from "../../people/ApplicantChoices";
import SentOfferCard from "../../people/SentOfferCard";
import { QueryList } from "../../shared";
import { Badge, Button, Deferred, EmptyState, Pills, Screen, Stack, Text } from "../../ui";

function Progress({ postId }) {
	const { t } = useTranslation();
	const { data: post } = usePost(postId);
	const { data: counts } = useApplicantCounts(postId);
	if (!post || !counts) return null;
	return (
		<Stack row wrap gap="sm" justify="space-between">
			<Text variant="label">{post.title}</Text>
			<Badge
				icon="people"
				hue={counts.hired >= counts.headcount ? "green" : "slate"}
				label={t("people.applicants.progress", counts)}
			/>
		</Stack>
	);
}

function Nobody({ postId, title }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<EmptyState icon="people-outline" title={title} hint={t("people.applicants.emptyHint")}>
			<Button
				icon="sparkles"
				label={t("people.recommended.title")}
				onPress={() => navigation.navigate("Recommended", { id: postId }, { pop: true })}
			/>
		</EmptyState>
	);
}

/** Those who accepted an offer come first, since they are waiting only for the owner's word. */
function Candidates({ postId }) {
	const { t } = useTranslation();
	const [view, setView] = useState({ sort: "time", status: null });
	const applicants = useApplicants(postId, view);
	const accepted = useSentOffers(postId, "accepted");
	const { data: counts } = useApplicantCounts(postId);
	const offers = (accepted.data ?? []).filter(
		({ hiredAt }) => !view.status || (view.status === "hired" && hiredAt),
	);

	const header = (
		<>
			<Progress postId={postId} />
			{counts && <ApplicantChoices byStatus={counts.byStatus} view={view} onChange={setView} />}
			{offers.map((offer) => (
				<SentOfferCard key={offer.id} item={offer} />
			))}
			{accepted.hasNextPage && (
				<Button
					kind="quiet"
					label={t("people.applicants.moreAccepted")}
					onPress={accepted.fetchNextPage}
				/>
			)}
		</>
	);
	const title = view.status ? t("people.applicants.noneWithStatus") : t("people.applicants.empty");
	return (
		<QueryList
			query={applicants}
			row={ApplicantCard}
			initialNumToRender={2}
			header={header}
			empty={
				offers.length === 0 && !accepted.isPending ? <Nobody postId={postId} title={title} /> : null
			}
		/>
	);
}

function SentOffers({ postId }) {
	const { t } = useTranslation();
	return (
		<QueryList
			query={useSentOffers(postId)}
			row={SentOfferCard}
			header={<Progress postId={postId} />}
			empty={<Nobody postId={postId} title={t("people.applicants.noOffers")} />}
		/>
	);
}

export default function Applicants({ route }) {
	const { t } = useTranslation();
	const [showsOffers, setShowsOffers] = useState(false);
	const List = showsOffers ? SentOffers : Candidates;
	const lists = (
		<Pills
			label={t("people.applicants.title")}
			options={[
				{ value: false, label: t("people.applicants.title"), icon: "document-text" },
				{ value: true, label: t("people.applicants.sentOffers"), icon: "paper-plane" },
			]}
			value={showsOffers}
			onChange={setShowsOffers}
		/>
	);
	return (
		<Screen title={t("people.applicants.title")} top={lists}>
			<Deferred>
				<List postId={route.params.id} />
			</Deferred>
		</Screen>
	);
}
