import { useNavigation } from "@react-navigation/native";
import { useJoinStore } from "../../src/stores/useJoinStore";

/**
 * Returns `askToJoin(intent)`, which sends a guest to sign up. Once that is done, app/ResumeIntent
 * carries out what the guest had set out to do.
 */
export function useJoin() {
	const navigation = useNavigation();
	return (intent) => {
		useJoinStore.setState({ intent });
		navigation.navigate("SignUp");
	};
}
