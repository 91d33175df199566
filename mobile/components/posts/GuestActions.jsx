import { useJoin } from "../../hooks/account/useJoin";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, IconButton } from "../ui";

/**
 * The footer of a post's screen for a guest. Each action leads through sign-up, and is then carried
 * out.
 */
export default function GuestActions({ post }) {
	const { t } = useTranslation();
	const askToJoin = useJoin();
	const join = (action) => () => askToJoin({ action, postId: post.id });
	return (
		<>
			{post.takesCalls && (
				<IconButton filled icon="call-outline" label={t("posts.call")} onPress={join("call")} />
			)}
			<IconButton
				filled
				icon="chatbubble-outline"
				label={t("people.chat")}
				onPress={join("chat")}
			/>
			<Button grow label={t("people.apply.action")} onPress={join("apply")} />
		</>
	);
}
