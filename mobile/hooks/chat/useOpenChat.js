import { useNavigation } from "@react-navigation/native";
import { openThread } from "../../services/threadService";
import { useAction } from "../shared/useAction";

/** `run({ contextType, contextId })` opens the chat about that record, starting one if needed. */
export function useOpenChat() {
	const navigation = useNavigation();
	return useAction(openThread, {
		changes: ["threads", "listings"],
		onDone: ({ id }) => navigation.navigate("ChatRoom", { id }, { pop: true }),
	});
}
