import { useNavigation } from "@react-navigation/native";
import { useJoinStore } from "../../src/stores/useJoinStore";

/** Gives `askToJoin(intent)`, which leads a guest through sign-up. app/ResumeIntent then does the action. */
export function useJoin() {
	const navigation = useNavigation();
	return (intent) => {
		useJoinStore.setState({ intent });
		navigation.navigate("SignUp");
	};
}
