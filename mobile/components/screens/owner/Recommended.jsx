import { DEFAULT_RADIUS_KM, RECOMMENDATION_COUNT } from "@local-part-time-job/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { usePost } from "../../../hooks/usePosts";
import { useRecommendations } from "../../../hooks/useTalent";
import { radiusOptions } from "../../../utils/options";
import OfferDialog from "../../people/OfferDialog";
import TalentCard, { seekerIdOf } from "../../people/TalentCard";
import { QueryList, WiderRadiusButton } from "../../shared";
import { Banner, Button, EmptyState, Pills, Screen, Stack, Text } from "../../ui";

export default function Recommended({ navigation, route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const { data: post } = usePost(id);
	const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
	const [offeredTo, setOfferedTo] = useState(null);
	const matches = useRecommendations(id, radiusKm);
	const isOpen = post?.status === "open";
	const rowProps = useMemo(() => ({ onOffer: isOpen ? setOfferedTo : undefined }), [isOpen]);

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
			top={
				<Pills
					label={t("common.radius")}
					options={radiusOptions()}
					value={radiusKm}
					onChange={setRadiusKm}
				/>
			}
		>
			<QueryList
				query={matches}
				row={TalentCard}
				rowProps={rowProps}
				keyOf={seekerIdOf}
				header={header}
				empty={empty}
			/>
			{offeredTo && (
				<OfferDialog seekers={[offeredTo]} postId={id} onClose={() => setOfferedTo(null)} />
			)}
		</Screen>
	);
}
