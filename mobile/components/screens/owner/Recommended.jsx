import { DEFAULT_RADIUS_KM, RECOMMENDATION_COUNT } from "@local-part-time-job/domain";
import { useMemo, useState } from "react";
import { usePost } from "../../../hooks/posts/usePosts";
import { useOpenedRow } from "../../../hooks/talent/useOpenedRow";
import { useRecommendations } from "../../../hooks/talent/useTalent";
import { useTranslation } from "../../../src/locales/useTranslation";
import OfferDialog from "../../people/OfferDialog";
import TalentCard, { seekerIdOf } from "../../people/TalentCard";
import TalentSheet from "../../people/TalentSheet";
import { QueryList, RadiusPills, WiderRadiusButton } from "../../shared";
import { Banner, Button, EmptyState, Screen, SharedWindow, Stack, Text } from "../../ui";

/** How many of the best matches one tap offers the post to. */
const BATCH_SIZE = 5;

export default function Recommended({ navigation, route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const { data: post } = usePost(id);
	const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
	const [offeredTo, setOfferedTo] = useState(null);
	const matches = useRecommendations(id, radiusKm);
	const [opened, open] = useOpenedRow(matches.data, "seekerId");
	const isOpen = post?.status === "open";
	const rowProps = useMemo(
		() => ({
			onOffer: isOpen ? (match) => setOfferedTo([match]) : undefined,
			onOpen: open,
			onReview() {
				open(null);
				navigation.navigate("Applicants", { id }, { pop: true });
			},
		}),
		[isOpen, navigation, id, open],
	);
	const closeDialog = () => {
		open(null);
		setOfferedTo(null);
	};
	const batch = (matches.data ?? [])
		.filter((match) => !match.offerStatus && !match.applicationStatus)
		.slice(0, BATCH_SIZE);
	const hasOffered = matches.data?.some((match) => match.offerStatus);
	const footer = isOpen && batch.length > 1 && (
		<Button
			grow
			label={t(`people.recommended.${hasOffered ? "offerNext" : "offerBest"}`, {
				people: batch.length,
			})}
			onPress={() => setOfferedTo(batch)}
		/>
	);

	const header = post && (
		<Stack gap="xs">
			<Text variant="label">{post.title}</Text>
			<Text variant="caption" tone="secondary">
				{t("people.recommended.hint", { most: RECOMMENDATION_COUNT })}
			</Text>
			{!isOpen && <Banner message={t("people.recommended.notOpen")} />}
		</Stack>
	);
	const searchTalent = () =>
		navigation.popTo("Tabs", { screen: "Talent", params: { shopId: post?.shopId } });
	const empty = (
		<EmptyState
			icon="sparkles-outline"
			title={t("people.recommended.empty", { km: radiusKm })}
			hint={t("people.recommended.emptyHint")}
		>
			<Button icon="search" label={t("people.search.title")} onPress={searchTalent} />
			<WiderRadiusButton radiusKm={radiusKm} onChange={setRadiusKm} />
		</EmptyState>
	);

	return (
		<Screen
			title={t("people.recommended.title")}
			footer={footer}
			top={<RadiusPills value={radiusKm} onChange={setRadiusKm} />}
		>
			<QueryList
				query={matches}
				row={TalentCard}
				initialNumToRender={3}
				rowProps={rowProps}
				keyOf={seekerIdOf}
				header={header}
				empty={empty}
			/>
			{(offeredTo || opened) && (
				<SharedWindow>
					{offeredTo ? (
						<OfferDialog seekers={offeredTo} postId={id} onClose={closeDialog} />
					) : (
						<TalentSheet talent={opened} {...rowProps} onClose={closeDialog} />
					)}
				</SharedWindow>
			)}
		</Screen>
	);
}
