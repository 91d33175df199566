import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useApplicantCounts, useApplicants } from "../../../hooks/applications/useApplicants";
import HireDialog from "../../hires/HireDialog";
import ApplicantCard from "../../people/ApplicantCard";
import ApplicantChoices from "../../people/ApplicantChoices";
import ApplicantSheet from "../../people/ApplicantSheet";
import { QueryList } from "../../shared";
import { Badge, Button, Deferred, EmptyState, Pills, Screen, Stack, Text } from "../../ui";

function Progress({ counts }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap gap="sm" justify="space-between">
			<Text variant="label">{counts.post.title}</Text>
			{counts.post.deleted ? (
				<Badge icon="trash" label={t("people.applicants.postDeleted")} />
			) : (
				<Badge
					icon="people"
					hue={counts.hired >= counts.headcount ? "green" : "slate"}
					label={t("people.applicants.progress", counts)}
				/>
			)}
		</Stack>
	);
}

function Nobody({ title, openPostId }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!openPostId) return <EmptyState icon="people-outline" title={title} />;
	return (
		<EmptyState icon="people-outline" title={title} hint={t("people.applicants.emptyHint")}>
			<Button
				icon="sparkles"
				label={t("people.recommended.title")}
				onPress={() => navigation.navigate("Recommended", { id: openPostId }, { pop: true })}
			/>
		</EmptyState>
	);
}

/**
 * The dialogs are kept here and not in the cards, because a decision can remove its card from a
 * filtered list.
 */
function People({ postId, shopId, isOffers }) {
	const { t } = useTranslation();
	const [view, setView] = useState({ sort: "time", standing: null });
	const [opened, setOpened] = useState(null);
	const [hiring, setHiring] = useState(null);
	const cards = useApplicants({ postId, shopId, ...(isOffers ? { via: "offer" } : view) });
	const { data: counts } = useApplicantCounts({ postId, shopId });
	const rowProps = useMemo(
		() => ({ showsPost: !postId, onOpen: setOpened, onHire: setHiring }),
		[postId],
	);

	const header = counts && (
		<Stack gap="xs">
			{counts.post && <Progress counts={counts} />}
			{!isOffers && (
				<ApplicantChoices
					byStanding={counts.byStanding}
					canSort={Boolean(postId)}
					view={view}
					onChange={setView}
				/>
			)}
		</Stack>
	);
	const nobody = view.standing ? "noneWithStatus" : "empty";
	const empty = (
		<Nobody
			title={t(`people.applicants.${isOffers ? "noOffers" : nobody}`)}
			openPostId={counts?.post?.status === "open" && postId}
		/>
	);
	return (
		<>
			<QueryList
				query={cards}
				row={ApplicantCard}
				initialNumToRender={3}
				{...{ rowProps, header, empty }}
			/>
			{opened && <ApplicantSheet card={opened} onClose={() => setOpened(null)} />}
			{hiring && <HireDialog card={hiring} onClose={() => setHiring(null)} />}
		</>
	);
}

/**
 * Lists the applicants of the post `id`, of the shop `shopId`, or with neither param of all the
 * owner's shops. The `list` param lets a notice open the list of offers.
 */
export default function Applicants({ navigation, route }) {
	const { t } = useTranslation();
	const { id, shopId, list } = route.params ?? {};
	const isOffers = list === "offers";
	const lists = (
		<Pills
			label={t("people.applicants.title")}
			options={[
				{ value: "applicants", label: t("people.applicants.title"), icon: "document-text" },
				{ value: "offers", label: t("people.applicants.sentOffers"), icon: "paper-plane" },
			]}
			value={isOffers ? "offers" : "applicants"}
			onChange={(chosen) => navigation.setParams({ list: chosen })}
		/>
	);
	return (
		<Screen title={t(id ? "people.applicants.title" : "people.applicants.all")} top={lists}>
			<Deferred>
				<People key={id} postId={id} shopId={shopId} isOffers={isOffers} />
			</Deferred>
		</Screen>
	);
}
