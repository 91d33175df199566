import { useState } from "react";
import SignInForm from "../account/SignInForm";
import SignUpForm from "../account/SignUpForm";

/** Both forms share a screen so that a typed password never travels in a route's address. */
export default function SignIn() {
	const [typed, setTyped] = useState(null);
	if (typed) return <SignUpForm typed={typed} onCancel={() => setTyped(null)} />;
	return <SignInForm onCreate={setTyped} />;
}
