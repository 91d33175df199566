import AsyncStorage from "@react-native-async-storage/async-storage";
import { pointFrom } from "@local-part-time-job/domain";
import { apiClient, PASSWORD } from "../../tests/support/apiClient";
import { makeChat, sayOnce } from "../../tests/support/chat";
import { saveToken } from "../utils/device/tokenStorage";
import RELEASE_0_1 from "./fixtures/release-0.1.storage.json";
import RELEASE_0_2 from "./fixtures/release-0.2.storage.json";
import {
	agree,
	freshPlace,
	inOneModal,
	makeShop,
	openApp,
	screen,
	see,
	seeGone,
	signUp,
	tap,
	type,
	waitFor,
} from "./support/app";
import { device } from "./support/device";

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
	const loginId = `mina-${Math.random()}`;
	await type("Login ID", loginId);
	await type("Password", PASSWORD);
	await type("Repeat the password", PASSWORD);
	await tap("Agree and create");
	await see("All three are needed to create an account.");
	await tap("Agree to all");
	await tap("Agree and create");
	await tap("I have saved it");

	await tap(/^Job seeker/);
	await type("Name", "민아");
	await tap("Done");
	await see("No jobs within 3 km");
	await tap(/^Widen radius to 5 km/);
	await see("No jobs within 5 km");

	const url = process.env.TEST_SERVER_URL;
	const { token } = await apiClient(url).post("/sign-in", { loginId, password: PASSWORD });
	expect((await apiClient(url, token).get("/me/consents")).due).toEqual([]);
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
	await tap("Close");
	await see("It cannot be shown again.");
	await tap("Show it");
	await tap("Copy");
	await see("The code was copied.");
	expect(device.clipboard).toBe(code);
	await tap("I have saved it");
	await tap("Sign out");

	await tap("Sign in");
	await tap("Forgot your password?");
	await type("Recovery code", code);
	await type("Login ID", loginId);
	await typeNewPassword();
	await tap("Reset and sign in");
	expect((await see(RECOVERY_CODE)).props.children).not.toBe(code);
	await tap("I have saved it");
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
	await tap("Notifications");
	await tap("Offers");
	await waitFor(async () => expect((await as.get("/me")).mutedTopics).toEqual(["offers"]));

	await tap("Change password");
	await type("Current password", PASSWORD);
	await typeNewPassword();
	await tap("Save");
	await tap("I have saved it");
	expect((await signInOnServer(as.loginId, NEW_PASSWORD)).status).toBe(200);

	await tap("Blocked users");
	await tap("Unblock 박정호");
	await see("You have not blocked anyone");
	await tap("Back");

	await tap("Delete account");
	await type("Current password", PASSWORD);
	await tap("Delete my account");
	await agree();
	await see("That password is not right.");
	expect((await signInOnServer(as.loginId, NEW_PASSWORD)).status).toBe(200);
	await type("Current password", NEW_PASSWORD);
	await tap("Delete my account");
	await agree();
	await see("nearest first");
	const { body } = await signInOnServer(as.loginId, NEW_PASSWORD);
	expect(body.error.code).toBe("unknown_account");
});

test("signed out, a link has a way back, and one that needs an account opens after sign-in", async () => {
	const account = await signUp("owner");
	await openApp({ path: "privacy" });
	await tap("Back");
	await see("nearest first");
	expect(screen.queryByRole("button", { name: "Back" })).toBeNull();

	await openApp({ path: "delete-account" });
	await tap("Sign in");
	await submitSignIn(account.loginId, PASSWORD);
	await see("What is deleted");
	await tap("Back");
	await see("Start with your shop");
});

test("a report needs a reason, and words if that is 'other', which are not lost without a question", async () => {
	const shop = await makeShop(await signUp("owner"), freshPlace());
	await openApp({ as: await signUp("seeker"), path: `shops/${shop.id}` });
	await tap("Report or block");
	await inOneModal(() => tap("Report"));
	await tap("Send report");
	await see("This is required.");
	await tap("Something else");
	await tap("Send report");
	await see("Please say what is wrong.");

	await type("Details", "It closed last year.");
	await inOneModal(async () => {
		await tap("Close");
		await see("Keep editing");
	});
	await tap("Keep editing");
	await tap("Send report");
	await see("Your report was sent.");
	await seeGone("What is wrong?");
});

test.each([
	["0.1", RELEASE_0_1],
	["0.2", RELEASE_0_2],
])("what release %s stored on a phone still opens", async (_, stores) => {
	const sixKmAway = pointFrom(stores.origin.state.picked, 6000);
	const { seeker, thread } = await makeChat(
		await signUp("owner"),
		await signUp("seeker"),
		sixKmAway,
	);
	await sayOnce(seeker, thread, "보낸 메시지");
	for (const [key, stored] of Object.entries(stores)) {
		const text = JSON.stringify(stored).replaceAll("USER_ID", seeker.id);
		await AsyncStorage.setItem(key, text.replaceAll("THREAD_ID", thread.id));
	}
	await saveToken(seeker.token);

	await openApp();
	await see("6.0 km");
	await waitFor(async () =>
		expect(await seeker.get(`/threads/${thread.id}`)).toMatchObject({
			lastMessageBody: "못 보낸 메시지",
		}),
	);
	await openApp({ path: `chats/${thread.id}` });
	await screen.findByDisplayValue("쓰다 만 메시지");

	await seeker.put("/me", { activeRole: "owner" });
	await openApp({ path: "hiring/compare" });
	await see(/23,450/);
	await openApp({ path: "premises-editor" });
	await screen.findByDisplayValue("쓰다 만 매물");
});
