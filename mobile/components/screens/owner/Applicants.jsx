import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useApplicantCounts, useApplicants } from "../../../hooks/applications/useApplicants";
import { useOpenedRow } from "../../../hooks/talent/useOpenedRow";
import { useTranslation } from "../../../src/locales/useTranslation";
import HireDialog from "../../hires/HireDialog";
import ApplicantCard from "../../people/ApplicantCard";
import { ApplicantOrder, StandingChips, totalOf } from "../../people/ApplicantChoices";
import ApplicantSheet from "../../people/ApplicantSheet";
import { QueryList } from "../../shared";
import { Button, EmptyState, Pills, Screen, SharedWindow, Stack, Text } from "../../ui";

function Progress({ counts }) {
	const { t } = useTranslation();
	return (
		<Stack grow gap="xxs">
			<Text variant="label" numberOfLines={2}>
				{counts.post.title}
			</Text>
			<Text variant="caption" tone="secondary">
				{counts.post.deleted
					? t("people.applicants.postDeleted")
					: t("people.applicants.progress", counts)}
			</Text>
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
function People({ postId, shopId, counts, isOffers, standing, onFilter }) {
	const { t } = useTranslation();
	const [sort, setSort] = useState("time");
	const [hiring, setHiring] = useState(null);
	const view = isOffers ? { via: "offer" } : { sort, standing };
	const cards = useApplicants({ postId, shopId, ...view });
	const [opened, open] = useOpenedRow(cards.data, "id");
	const rowProps = useMemo(
		() => ({ showsPost: !postId, onOpen: open, onHire: setHiring }),
		[postId, open],
	);
	const closeDialog = () => {
		open(null);
		setHiring(null);
	};

	const header = counts && (
		<Stack gap="xs">
			{counts.post && (
				<Stack row gap="sm">
					<Progress counts={counts} />
					{!isOffers && totalOf(counts.byStanding) > 1 && (
						<ApplicantOrder value={sort} onChange={setSort} />
					)}
				</Stack>
			)}
			{!isOffers && (
				<StandingChips byStanding={counts.byStanding} value={standing} onChange={onFilter} />
			)}
		</Stack>
	);
	const nobody = standing ? "noneWithStatus" : "empty";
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
			{(hiring || opened) && (
				<SharedWindow>
					{hiring ? (
						<HireDialog card={hiring} onClose={closeDialog} />
					) : (
						<ApplicantSheet card={opened} onHire={setHiring} onClose={closeDialog} />
					)}
				</SharedWindow>
			)}
		</>
	);
}

/**
 * Lists the applicants of the post `id`, of the shop `shopId`, or with neither param of all the
 * owner's shops. The `list` param lets a notice open the list of offers, and `standing` lets the
 * dashboard open on those who wait.
 */
export default function Applicants({ navigation, route }) {
	const { t } = useTranslation();
	const { id, shopId, list, standing } = route.params ?? {};
	const { data: counts } = useApplicantCounts({ postId: id, shopId });
	const isOffers = list === "offers";
	const lists = (
		<Pills
			label={t("people.applicants.title")}
			options={[
				{ value: "applicants", label: t("people.applicants.title") },
				{ value: "offers", label: t("people.applicants.sentOffers") },
			]}
			value={isOffers ? "offers" : "applicants"}
			onChange={(chosen) => navigation.setParams({ list: chosen })}
		/>
	);
	const matches = counts?.post?.status === "open" && (
		<Button
			kind="link"
			label={t("publishing.recommended")}
			onPress={() => navigation.navigate("Recommended", { id }, { pop: true })}
		/>
	);
	return (
		<Screen
			title={t(id ? "people.applicants.title" : "people.applicants.all")}
			actions={matches}
			top={lists}
		>
			<People
				key={id}
				postId={id}
				{...{ shopId, counts, isOffers, standing }}
				onFilter={(chosen) => navigation.setParams({ standing: chosen ?? undefined })}
			/>
		</Screen>
	);
}
