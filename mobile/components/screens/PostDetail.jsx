import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useMyStandingOn } from "../../hooks/applications/useApplications";
import { usePost, usePostRow } from "../../hooks/posts/usePosts";
import { countLinkView } from "../../services/sharingService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useIsGuest, useIsMine } from "../../src/stores/useSessionStore";
import MyFit from "../applications/MyFit";
import MyStanding from "../applications/MyStanding";
import ExpectedPay from "../hiring/ExpectedPay";
import DeadLink from "../posts/DeadLink";
import GuestActions from "../posts/GuestActions";
import OwnHolds from "../moderation/OwnHolds";
import PostHeading from "../posts/PostHeading";
import PostLines from "../posts/PostLines";
import PostPlace from "../posts/PostPlace";
import PostTerms from "../posts/PostTerms";
import SaveButton from "../posts/SaveButton";
import SeekerActions from "../applications/SeekerActions";
import PostFooter from "../publishing/PostFooter";
import PostMenu from "../publishing/PostMenu";
import { SafetyMenu } from "../safety";
import { LastUpdated, QueryScreen } from "../shared";
import ShareButton from "../sharing/ShareButton";
import SharePrompt from "../sharing/SharePrompt";
import { BelowFold, IconButton, Screen, Text } from "../ui";

function OwnerTools({ post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const edit = () => navigation.navigate("PostEditor", { id: post.id });
	return (
		<>
			{post.status === "open" && !post.held && <ShareButton isMine post={post} />}
			<IconButton icon="create-outline" label={t("publishing.editor.edit")} onPress={edit} />
			<PostMenu post={post} />
		</>
	);
}

function ReaderTools({ post }) {
	const isGuest = useIsGuest();
	return (
		<>
			<SaveButton postId={post.id} />
			{post.status === "open" && <ShareButton post={post} />}
			{!isGuest && <SafetyMenu target={{ type: "post", id: post.id }} userId={post.ownerId} />}
		</>
	);
}

export default function PostDetail({ route }) {
	const { t } = useTranslation();
	const { id, via } = route.params;
	const query = usePost(id);
	const row = usePostRow(id);
	const isGuest = useIsGuest();
	const isMine = useIsMine(query.data);
	const isSeeker = !isGuest && !isMine;
	const { data: card } = useMyStandingOn(id, { enabled: isSeeker });
	useEffect(() => {
		if (via === "link") countLinkView(id);
	}, [id, via]);

	if (isGuest && query.error?.status === 404) return <DeadLink title={t("posts.detail")} />;
	const ReaderActions = isGuest ? GuestActions : SeekerActions;
	return (
		<QueryScreen query={query} title={t("posts.detail")} preview={row && <PostLines post={row} />}>
			{(post) => (
				<Screen
					scroll
					heading={
						<Text role="heading" variant="heading" numberOfLines={1} grow>
							{post.shopName}
						</Text>
					}
					actions={isMine ? <OwnerTools post={post} /> : <ReaderTools post={post} />}
					footer={isMine ? <PostFooter post={post} /> : <ReaderActions post={post} card={card} />}
				>
					<LastUpdated query={query} />
					{post.held && <OwnHolds about={[post.id, post.shopId]} />}
					{isMine && !post.held && <SharePrompt post={post} />}
					<PostHeading post={post} isMine={isMine} isHired={card?.standing === "hired"} />
					{isSeeker && <MyStanding card={card} />}
					<PostTerms post={post} />
					<BelowFold>
						{!isMine && <ExpectedPay post={post} />}
						{isSeeker && <MyFit post={post} />}
						<PostPlace shop={post.shop} isMine={isMine} />
					</BelowFold>
				</Screen>
			)}
		</QueryScreen>
	);
}
