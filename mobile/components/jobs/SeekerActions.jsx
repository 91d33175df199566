import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { useOpenChat } from "../../hooks/useOpenChat";
import { showToast } from "../../src/stores/useToastStore";
import ApplyButton from "../applications/ApplyButton";
import { IconButton } from "../ui";

/** Job detail's footer for anyone but its owner. */
export default function SeekerActions({ post }) {
	const { t } = useTranslation();
	const chat = useOpenChat();
	// A tablet has no dialler, so the number is shown instead.
	const call = () => openURL(`tel:${post.phone}`).catch(() => showToast("info", post.phone));
	return (
		<>
			{post.phone && (
				<IconButton filled icon="call-outline" label={t("jobs.call")} onPress={call} />
			)}
			<IconButton
				filled
				icon="chatbubble-outline"
				label={t("jobs.chat")}
				disabled={chat.pending}
				onPress={() => chat.run({ contextType: "job", contextId: post.id })}
			/>
			<ApplyButton post={post} />
		</>
	);
}
