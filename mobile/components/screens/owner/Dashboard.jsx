import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useMyPosts } from "../../../hooks/posts/usePosts";
import { useMyShops } from "../../../hooks/shops/useShops";
import { refreshScreens } from "../../../services/queryCache";
import { useTranslation } from "../../../src/locales/useTranslation";
import ConsentBanner from "../../account/ConsentBanner";
import HiringTools from "../../hiring/HiringTools";
import PastCosts from "../../hiring/PastCosts";
import { NoticeBell } from "../../notices";
import Chores from "../../publishing/Chores";
import FirstRun from "../../publishing/FirstRun";
import OwnPostCard from "../../publishing/OwnPostCard";
import PostsHeading, { ApplicantsLink } from "../../publishing/PostsHeading";
import PostViews, { POST_VIEWS } from "../../publishing/PostViews";
import ShopStrip from "../../publishing/ShopStrip";
import { QueryList, QueryScreen } from "../../shared";
import TodayPanel from "../../shifts/TodayPanel";
import { Button, EmptyState, Screen, Stack } from "../../ui";

function Overview({ shops, ...screen }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [view, setView] = useState(null);
	const [chosenId, chooseShop] = useState();
	// The chosen shop may since have been deleted.
	const shopId = shops.find(({ id }) => id === chosenId)?.id;
	const posts = useMyPosts({ ...POST_VIEWS[view]?.filter, shopId });
	const showsShop = shops.length > 1 && !shopId;
	const rowProps = useMemo(() => ({ showsShop }), [showsShop]);
	const newPost = (
		<Button
			grow
			icon="add"
			label={t("publishing.new")}
			onPress={() => navigation.navigate("PostEditor", shopId && { shopId })}
		/>
	);

	return (
		<Screen {...screen} footer={newPost}>
			<QueryList
				query={posts}
				row={OwnPostCard}
				rowProps={rowProps}
				onRefresh={() => void refreshScreens()}
				header={
					<>
						<TodayPanel />
						<ConsentBanner />
						<Chores />
						<HiringTools shopId={shopId} />
						<Stack gap="xs">
							<PostsHeading shopId={shopId} />
							<ShopStrip shops={shops} chosenId={shopId} onChoose={chooseShop} />
							<PostViews shopId={shopId} view={view} onChoose={setView} />
						</Stack>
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
		</Screen>
	);
}

export default function Dashboard() {
	const { t } = useTranslation();
	const screen = { title: t("common.tabs.Dashboard"), actions: <NoticeBell /> };
	return (
		<QueryScreen query={useMyShops()} title={screen.title}>
			{(shops) =>
				shops.length > 0 ? (
					<Overview shops={shops} {...screen} />
				) : (
					<Screen scroll {...screen}>
						<TodayPanel />
						<ConsentBanner />
						<Chores />
						<ApplicantsLink kind="quiet" />
						<PastCosts />
						<FirstRun />
					</Screen>
				)
			}
		</QueryScreen>
	);
}
