import { apiClient, PASSWORD } from "../../testing/apiClient";
import { agree, freshPlace, openApp, screen, see, signUp, tap, type, waitFor } from "./support/app";

const NEW_PASSWORD = "a-new-password";
const RECOVERY_CODE = /^(\w{5}-){3}\w{5}$/;

const signInOnServer = (loginId, password) =>
	apiClient(process.env.TEST_SERVER_URL).send("POST", "/sign-in", { loginId, password });

async function submitSignIn(loginId, password) {
	await type("Login ID", loginId);
	await type("Password", password);
	await tap("Sign in");
}

async function typeNewPassword() {
	await type("New password", NEW_PASSWORD);
	await type("Repeat the password", NEW_PASSWORD);
}

test("acceptance 1: a fresh install signs up as a seeker and sees an empty Home that offers a wider radius", async () => {
	await openApp({ at: freshPlace() });
	await tap("Sign in");
	await tap("New here? Create an account");
	await type("Login ID", `mina-${Math.random()}`);
	await type("Password", PASSWORD);
	await type("Repeat the password", PASSWORD);
	await tap("Agree and create");
	await see("All three are needed to create an account.");
	await tap("Agree to all");
	await tap("Agree and create");
	await tap("I have kept it");

	await tap(/^Job seeker/);
	await type("Name", "민아");
	await tap("Done");
	await see("No jobs within 3 km");
	await tap(/^Widen radius to 5 km/);
	await see("No jobs within 5 km");
});

test("an unknown ID is created after a question, and its recovery code resets the password", async () => {
	const loginId = `mina-${Math.random()}`;
	await openApp({ path: "sign-in" });
	await submitSignIn(loginId, PASSWORD);
	await see("No such account");
	await agree();
	await type("Repeat the password", PASSWORD);
	await tap("Agree to all");
	await tap("Agree and create");
	const code = (await see(RECOVERY_CODE)).props.children;
	await tap("I have kept it");
	await tap("Sign out");

	await tap("Forgot your password?");
	await type("Recovery code", code);
	await type("Login ID", loginId);
	await typeNewPassword();
	await tap("Reset and sign in");
	expect((await see(RECOVERY_CODE)).props.children).not.toBe(code);
	await tap("I have kept it");
	await see("What are you looking for?");
	expect((await signInOnServer(loginId, NEW_PASSWORD)).status).toBe(200);
});

test("a wrong password is shown beside its field, and the right one leads on to setup", async () => {
	const account = await signUp();
	await openApp();
	await tap("Sign in");
	await submitSignIn(account.loginId, "not-the-password");
	await see("That password is not right.");
	await submitSignIn(account.loginId, PASSWORD);
	await type("Name", "민아");
	await tap("Done");
	expect(await screen.findByTestId("Home tab")).toBeOnTheScreen();
});

test("Settings mutes a topic, changes the password, lifts a block and deletes the account", async () => {
	const [as, other] = [await signUp("seeker"), await signUp("owner", { displayName: "박정호" })];
	await as.put(`/blocks/${other.id}`);
	await openApp({ as, path: "settings" });
	await tap("Offers");
	await waitFor(async () => expect((await as.get("/me")).mutedTopics).toEqual(["offers"]));

	await tap("Change password");
	await type("Current password", PASSWORD);
	await typeNewPassword();
	await tap("Save");
	await tap("I have kept it");
	expect((await signInOnServer(as.loginId, NEW_PASSWORD)).status).toBe(200);

	await tap("Blocked users");
	await tap("Unblock 박정호");
	await see("You have not blocked anyone");
	await tap("Back");

	await tap("Delete account");
	await tap("Delete my account");
	await agree();
	await see("nearest first");
	const { body } = await signInOnServer(as.loginId, NEW_PASSWORD);
	expect(body.error.code).toBe("unknown_account");
});

test("a deep link opens its screen", async () => {
	await openApp({ as: await signUp("owner"), path: "chats" });
	expect(await screen.findByRole("heading", { name: "Chats" })).toBeOnTheScreen();
});
