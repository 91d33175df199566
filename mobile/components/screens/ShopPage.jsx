import { distanceBetween, formatDistance, VENUES } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useShopPosts } from "../../hooks/posts/usePosts";
import { useShop } from "../../hooks/shops/useShops";
import { useUser } from "../../src/stores/useSessionStore";
import PostCard from "../posts/PostCard";
import { PinMap } from "../map";
import { Gallery } from "../photos";
import { SafetyMenu } from "../safety";
import { QueryList, QueryScreen } from "../shared";
import PinFix from "../shops/PinFix";
import ShopAddress from "../shops/ShopAddress";
import ShopBadges from "../shops/ShopBadges";
import { Fact, IconButton, Panel, Screen, Text } from "../ui";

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
			<Gallery urls={shop.photoUrls} icon={VENUES[shop.category].icon} />
			<Panel title={t("shops.page.about")} icon="storefront">
				<ShopBadges shop={shop} />
				{shop.intro ? <Text>{shop.intro}</Text> : null}
				{shop.hours ? <Fact icon="time">{shop.hours}</Fact> : null}
			</Panel>
			<Panel title={t("shops.page.place")} icon="location" action={distance}>
				<ShopAddress shop={shop} />
				<PinMap point={shop} />
				{isMine && <PinFix shop={shop} />}
			</Panel>
			<Text role="heading" variant="heading">
				{t("shops.page.jobs")}
			</Text>
		</>
	);
}

export default function ShopPage({ navigation, route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const query = useShop(id);
	const posts = useShopPosts(id);
	const isMine = useUser()?.id === query.data?.ownerId;
	const edit = (
		<IconButton
			icon="create-outline"
			label={t("shops.editor.edit")}
			onPress={() => navigation.navigate("ShopEditor", { id })}
		/>
	);

	return (
		<QueryScreen query={query} title={t("shops.page.title")}>
			{(shop) => (
				<Screen
					title={shop.name}
					actions={
						isMine ? edit : <SafetyMenu target={{ type: "shop", id }} userId={shop.ownerId} />
					}
				>
					<QueryList
						query={posts}
						row={PostCard}
						header={<About shop={shop} isMine={isMine} />}
						empty={<Text tone="secondary">{t("shops.page.noPosts")}</Text>}
						onRefresh={query.refetch}
					/>
				</Screen>
			)}
		</QueryScreen>
	);
}
