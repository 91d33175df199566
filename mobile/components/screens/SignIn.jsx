import { useEffect, useState } from "react";
import { useSuspension } from "../../hooks/moderation/useStanding";
import { dropIntent } from "../../src/stores/useJoinStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import SignInForm from "../account/SignInForm";
import SignUpForm from "../account/SignUpForm";
import SuspensionDialog from "../moderation/SuspensionDialog";

const BLANK = { loginId: "", password: "" };

/**
 * If a guest leaves without signing in, the pending action is forgotten, so that a later sign-in
 * does not carry it out.
 */
const leave = () => void (useSessionStore.getState().token || dropIntent());

/**
 * Sign-in and sign-up share this screen, so that a password typed into one can be carried to the
 * other without passing through a route's address.
 */
export default function SignIn({ route }) {
	const [typed, setTyped] = useState(route.name === "SignUp" ? BLANK : null);
	const { suspension, look, close } = useSuspension();
	useEffect(() => leave, []);
	if (typed) return <SignUpForm typed={typed} onCancel={() => setTyped(null)} />;
	return (
		<>
			<SignInForm onCreate={setTyped} onSuspended={look} />
			{suspension && <SuspensionDialog suspension={suspension} onClose={close} />}
		</>
	);
}
