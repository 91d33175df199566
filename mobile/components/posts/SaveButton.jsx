import { useState } from "react";
import { useJoin } from "../../hooks/account/useJoin";
import { useIsSaved, useSavePost } from "../../hooks/posts/useSaved";
import { useTranslation } from "../../src/locales/useTranslation";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { IconButton } from "../ui";

function Heart({ isSaved, onPress }) {
	const { t } = useTranslation();
	return (
		<IconButton
			icon={isSaved ? "heart" : "heart-outline"}
			tone={isSaved ? "accent" : "secondary"}
			label={t(isSaved ? "finding.saved.remove" : "finding.saved.add")}
			onPress={onPress}
		/>
	);
}

function GuestHeart({ postId }) {
	const askToJoin = useJoin();
	return <Heart onPress={() => askToJoin({ action: "save", postId })} />;
}

function MemberHeart({ postId }) {
	const isSaved = useIsSaved(postId);
	const [wanted, setWanted] = useState(isSaved);
	const { run, pending } = useSavePost();
	function toggle() {
		if (pending) return;
		setWanted(!isSaved);
		run({ id: postId, isSaved: !isSaved });
	}
	return <Heart isSaved={pending ? wanted : isSaved} onPress={toggle} />;
}

/** The heart button that saves a post for later. A guest is asked to sign up first. */
export default function SaveButton({ postId }) {
	return useIsGuest() ? <GuestHeart postId={postId} /> : <MemberHeart postId={postId} />;
}
