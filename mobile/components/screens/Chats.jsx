import { useNavigation } from "@react-navigation/native";
import { useThreads } from "../../hooks/chat/useThreads";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import ThreadRow from "../chat/ThreadRow";
import { NoticeBell } from "../notices";
import { QueryList } from "../shared";
import { Button, EmptyState, Screen } from "../ui";

function NoChats() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const role = useUser()?.activeRole;
	return (
		<EmptyState
			icon="chatbubbles-outline"
			title={t("chat.empty.title")}
			hint={t(`chat.empty.${role}.hint`)}
		>
			<Button
				kind="quiet"
				label={t(`chat.empty.${role}.action`)}
				onPress={() => navigation.navigate(role === "owner" ? "Talent" : "Home")}
			/>
		</EmptyState>
	);
}

export default function Chats() {
	const { t } = useTranslation();
	const threads = useThreads();
	return (
		<Screen title={t("common.tabs.Chats")} actions={<NoticeBell />}>
			<QueryList query={threads} row={ThreadRow} empty={<NoChats />} />
		</Screen>
	);
}
