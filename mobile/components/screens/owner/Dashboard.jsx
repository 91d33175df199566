import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMyPosts } from "../../../hooks/posts/usePosts";
import { useMyShops } from "../../../hooks/shops/useShops";
import { refreshScreens } from "../../../services/queryCache";
import ConsentBanner from "../../account/ConsentBanner";
import HiringTools from "../../hiring/HiringTools";
import PastCosts from "../../hiring/PastCosts";
import { NoticeBell } from "../../notices";
import PapersDue from "../../papers/PapersDue";
import ApplicantsLink from "../../people/ApplicantsLink";
import FirstRun from "../../publishing/FirstRun";
import OwnPostCard from "../../publishing/OwnPostCard";
import PostTiles, { POST_VIEWS } from "../../publishing/PostTiles";
import ShopStrip from "../../publishing/ShopStrip";
import { QueryList, QueryScreen } from "../../shared";
import TodayPanel from "../../shifts/TodayPanel";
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
				row={OwnPostCard}
				onRefresh={() => void refreshScreens()}
				header={
					<>
						<TodayPanel />
						<ConsentBanner />
						<PapersDue shopId={shopId} />
						<ShopStrip shops={shops} chosenId={shopId} onChoose={chooseShop} />
						<ApplicantsLink shopId={shopId} />
						<HiringTools shopId={shopId} />
						<PostTiles shopId={shopId} view={view} onChoose={setView} />
					</>
				}
				empty={
					<EmptyState
						icon="megaphone-outline"
						title={t(`publishing.empty.${view ?? "all"}`)}
						hint={view ? t("publishing.empty.viewHint") : t("publishing.empty.hint")}
					/>
				}
			/>
			<Fab label={t("publishing.new")} onPress={() => onNewPost(shopId)} />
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
					{shops.length === 0 ? (
						<>
							<TodayPanel />
							<ConsentBanner />
							<ApplicantsLink />
							<PastCosts />
							<FirstRun />
						</>
					) : (
						<Overview shops={shops} onNewPost={newPost} />
					)}
				</Screen>
			)}
		</QueryScreen>
	);
}
