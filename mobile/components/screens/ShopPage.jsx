import { distanceBetween, formatDistance, VENUES } from "@local-part-time-job/domain";
import { useMemo } from "react";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useShopPosts } from "../../hooks/posts/usePosts";
import { useShop } from "../../hooks/shops/useShops";
import { useTranslation } from "../../src/locales/useTranslation";
import { useIsGuest, useIsMine } from "../../src/stores/useSessionStore";
import DeadLink from "../posts/DeadLink";
import PostCard from "../posts/PostCard";
import { PinMap } from "../map";
import OwnHolds from "../moderation/OwnHolds";
import ProofPanel from "../moderation/ProofPanel";
import { Gallery } from "../photos";
import ShopReputation from "../reputation/ShopReputation";
import { SafetyMenu } from "../safety";
import { QueryList, QueryScreen } from "../shared";
import ShareButton from "../sharing/ShareButton";
import PinFix from "../shops/PinFix";
import ShopAddress from "../shops/ShopAddress";
import ShopBadges from "../shops/ShopBadges";
import { Fact, IconButton, Panel, Screen, Stack, Text } from "../ui";

function About({ shop, isMine }) {
	const { t } = useTranslation();
	const { point } = useOrigin();
	const distance = point && (
		<Fact strong icon="navigate">
			{formatDistance(distanceBetween(point, shop))}
		</Fact>
	);
	return (
		<>
			{isMine && <OwnHolds about={[shop.id]} />}
			<Gallery urls={shop.photoUrls} icon={VENUES[shop.category].icon} />
			<Stack gap="sm">
				<Text role="heading" variant="title">
					{shop.name}
				</Text>
				<ShopBadges shop={shop} />
				{shop.intro ? <Text>{shop.intro}</Text> : null}
				{shop.hours ? <Fact icon="time">{shop.hours}</Fact> : null}
			</Stack>
			{isMine && <ProofPanel target={{ type: "shop", id: shop.id }} />}
			<ShopReputation shopId={shop.id} />
			<Panel title={t("shops.page.place")} icon="location" action={distance}>
				<ShopAddress shop={shop} />
				<PinMap point={shop} />
				{isMine && <PinFix shop={shop} />}
			</Panel>
		</>
	);
}

export default function ShopPage({ navigation, route }) {
	const { t } = useTranslation();
	const { id, via } = route.params;
	const query = useShop(id);
	const posts = useShopPosts(id);
	const isGuest = useIsGuest();
	const isMine = useIsMine(query.data);
	const rowProps = useMemo(() => ({ via }), [via]);
	// Someone who scanned the poster on the door came for the open posts, so those are shown first.
	const leadsWithPosts = via === "link" && posts.data?.length > 0;
	const edit = (
		<IconButton
			icon="create-outline"
			label={t("shops.editor.edit")}
			onPress={() => navigation.navigate("ShopEditor", { id })}
		/>
	);

	if (isGuest && query.error?.status === 404) return <DeadLink title={t("shops.page.title")} />;
	return (
		<QueryScreen query={query} title={t("shops.page.title")}>
			{(shop) => (
				<Screen
					title={t("shops.page.title")}
					actions={
						<>
							<ShareButton shop={shop} isMine={isMine} />
							{isMine && edit}
							{!isGuest && <SafetyMenu target={{ type: "shop", id }} userId={shop.ownerId} />}
						</>
					}
				>
					<QueryList
						query={posts}
						row={PostCard}
						rowProps={rowProps}
						header={
							<>
								{!leadsWithPosts && <About shop={shop} isMine={isMine} />}
								<Text role="heading" variant="heading">
									{t("shops.page.jobs")}
								</Text>
							</>
						}
						footer={
							leadsWithPosts && (
								<Stack>
									<About shop={shop} isMine={isMine} />
								</Stack>
							)
						}
						empty={<Text tone="secondary">{t("shops.page.noPosts")}</Text>}
						onRefresh={query.refetch}
					/>
				</Screen>
			)}
		</QueryScreen>
	);
}
