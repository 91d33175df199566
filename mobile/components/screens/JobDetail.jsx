import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePost } from "../../hooks/usePosts";
import { useUser } from "../../src/stores/useSessionStore";
import MyFit from "../applications/MyFit";
import MyStanding from "../applications/MyStanding";
import ExpectedPay from "../hiring/ExpectedPay";
import JobHeading from "../jobs/JobHeading";
import JobPlace from "../jobs/JobPlace";
import JobTerms from "../jobs/JobTerms";
import SeekerActions from "../jobs/SeekerActions";
import { Gallery } from "../photos";
import PostFooter from "../posts/PostFooter";
import PostMenu from "../posts/PostMenu";
import { SafetyMenu } from "../safety";
import { LastUpdated, QueryScreen } from "../shared";
import { BelowFold, IconButton, Screen } from "../ui";

function OwnerTools({ post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const edit = () => navigation.navigate("PostEditor", { id: post.id });
	return (
		<>
			<IconButton icon="create-outline" label={t("posts.editor.edit")} onPress={edit} />
			<PostMenu post={post} />
		</>
	);
}

export default function JobDetail({ route }) {
	const { t } = useTranslation();
	// By default a query reports changes only in what has been read of it. A quick refetch can end
	// before LastUpdated first looks, which would then see it as fetching for ever.
	const query = usePost(route.params.id, { notifyOnChangeProps: "all" });
	const isMine = useUser()?.id === query.data?.ownerId;

	return (
		<QueryScreen query={query} title={t("jobs.detail")}>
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
					<JobHeading post={post} isMine={isMine} />
					{!isMine && <MyStanding post={post} />}
					{post.shop.photoUrls.length > 0 && <Gallery urls={post.shop.photoUrls} />}
					<JobTerms post={post} />
					<BelowFold>
						{!isMine && <MyFit post={post} />}
						{!isMine && <ExpectedPay post={post} />}
						<JobPlace shop={post.shop} />
					</BelowFold>
				</Screen>
			)}
		</QueryScreen>
	);
}
