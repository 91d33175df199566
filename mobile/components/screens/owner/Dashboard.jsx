import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMyPosts } from "../../../hooks/usePosts";
import { useMyShops } from "../../../hooks/useShops";
import { refreshScreens } from "../../../services/queryCache";
import HiringTools from "../../hiring/HiringTools";
import { NoticeBell } from "../../notices";
import FirstRun from "../../posts/FirstRun";
import PostCard from "../../posts/PostCard";
import PostTiles, { POST_VIEWS } from "../../posts/PostTiles";
import ShopStrip from "../../posts/ShopStrip";
import { QueryList, QueryScreen } from "../../shared";
import { EmptyState, Fab, Screen } from "../../ui";

function Overview({ shops, onNewPost }) {
	const { t } = useTranslation();
	const [view, setView] = useState(null);
	const [chosenId, chooseShop] = useState();
	// The chosen shop may since have been deleted.
	const shopId = shops.find(({ id }) => id === chosenId)?.id;
	const posts = useMyPosts({ ...POST_VIEWS[view]?.filter, shopId });

	return (
		<>
			<QueryList
				query={posts}
				row={PostCard}
				onRefresh={() => void refreshScreens()}
				header={
					<>
						<ShopStrip shops={shops} chosenId={shopId} onChoose={chooseShop} />
						<HiringTools shopId={shopId} />
						<PostTiles shopId={shopId} view={view} onChoose={setView} />
					</>
				}
				empty={
					<EmptyState
						icon="megaphone-outline"
						title={t(`posts.empty.${view ?? "all"}`)}
						hint={view ? t("posts.empty.viewHint") : t("posts.empty.hint")}
					/>
				}
			/>
			<Fab label={t("posts.new")} onPress={() => onNewPost(shopId)} />
		</>
	);
}

export default function Dashboard({ navigation }) {
	const { t } = useTranslation();
	const title = t("common.tabs.Dashboard");
	const newPost = (shopId) => navigation.navigate("PostEditor", shopId && { shopId });

	return (
		<QueryScreen query={useMyShops()} title={title}>
			{(shops) => (
				<Screen title={title} actions={<NoticeBell />} scroll={shops.length === 0}>
					{shops.length === 0 ? <FirstRun /> : <Overview shops={shops} onNewPost={newPost} />}
				</Screen>
			)}
		</QueryScreen>
	);
}
