import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { dial } from "../components/people/CallButton";
import { useOpenChat } from "../hooks/chat/useOpenChat";
import { useSavePost, useSaveSearch } from "../hooks/posts/useSaved";
import { useAction } from "../hooks/shared/useAction";
import { fetchPost } from "../services/postService";
import { useTranslation } from "../src/locales/useTranslation";
import { dropIntent, useJoinStore } from "../src/stores/useJoinStore";

/** While one of these screens is open, the user is still carrying out the action. */
const BUSY_SCREENS = ["Apply", "ChatRoom"];

function Resume({ action, postId, search }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const chat = useOpenChat();
	const save = useSavePost({ success: t("finding.saved.done") });
	const alert = useSaveSearch();
	const call = useAction(fetchPost, { changes: [], onDone: ({ phone }) => phone && dial(phone) });
	const actions = {
		apply: () => navigation.navigate("Apply", { id: postId }),
		chat: () => chat.run({ contextType: "job", contextId: postId }),
		call: () => call.run(postId),
		save: () => save.run({ id: postId, isSaved: true }),
		alert: () => alert.run(search),
	};

	const resume = useEffectEvent(async () => {
		if (postId) navigation.navigate("PostDetail", { id: postId });
		await actions[action]();
		const isBusy = () =>
			navigation.getRootState()?.routes.some(({ name }) => BUSY_SCREENS.includes(name));
		if (!isBusy()) return dropIntent();
		const stopListening = navigation.addListener("state", () => {
			if (isBusy()) return;
			stopListening();
			dropIntent();
		});
	});
	useEffect(() => void resume(), []);
	return null;
}

/** Takes someone who has just signed in back to what they set out to do as a guest. */
export default function ResumeIntent() {
	const intent = useJoinStore((state) => state.intent);
	return intent && <Resume {...intent} />;
}
