import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMyStandingOn } from "../../hooks/applications/useApplications";
import { usePost } from "../../hooks/posts/usePosts";
import { useUser } from "../../src/stores/useSessionStore";
import MyFit from "../applications/MyFit";
import MyStanding from "../applications/MyStanding";
import ExpectedPay from "../hiring/ExpectedPay";
import PostHeading from "../posts/PostHeading";
import PostPlace from "../posts/PostPlace";
import PostTerms from "../posts/PostTerms";
import SeekerActions from "../applications/SeekerActions";
import { Gallery } from "../photos";
import PostFooter from "../publishing/PostFooter";
import PostMenu from "../publishing/PostMenu";
import { SafetyMenu } from "../safety";
import { LastUpdated, QueryScreen } from "../shared";
import { BelowFold, IconButton, Screen } from "../ui";

function OwnerTools({ post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const edit = () => navigation.navigate("PostEditor", { id: post.id });
	return (
		<>
			<IconButton icon="create-outline" label={t("publishing.editor.edit")} onPress={edit} />
			<PostMenu post={post} />
		</>
	);
}

export default function PostDetail({ route }) {
	const { t } = useTranslation();
	// By default a query reports changes only in what has been read of it. A quick refetch can end
	// before LastUpdated first looks, which would then see it as fetching for ever.
	const query = usePost(route.params.id, { notifyOnChangeProps: "all" });
	const isMine = useUser()?.id === query.data?.ownerId;
	const { data: card } = useMyStandingOn(route.params.id, { enabled: !isMine });

	return (
		<QueryScreen query={query} title={t("posts.detail")}>
			{(post) => (
				<Screen
					scroll
					title={post.shopName}
					actions={
						isMine ? (
							<OwnerTools post={post} />
						) : (
							<SafetyMenu target={{ type: "post", id: post.id }} userId={post.ownerId} />
						)
					}
					footer={isMine ? <PostFooter post={post} /> : <SeekerActions post={post} />}
				>
					<LastUpdated query={query} />
					<PostHeading post={post} isMine={isMine} isHeld={card?.standing === "hired"} />
					{!isMine && <MyStanding post={post} />}
					{post.shop.photoUrls.length > 0 && <Gallery urls={post.shop.photoUrls} />}
					<PostTerms post={post} />
					<BelowFold>
						{!isMine && <MyFit post={post} />}
						{!isMine && <ExpectedPay post={post} />}
						<PostPlace shop={post.shop} isMine={isMine} />
					</BelowFold>
				</Screen>
			)}
		</QueryScreen>
	);
}
