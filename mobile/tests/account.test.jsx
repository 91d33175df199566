import { PASSWORD } from "../../testing/apiClient";
import { openApp, screen, see, signUp, tap, type } from "./support/app";

test("a wrong password is shown beside its field, and the right one leads on to setup", async () => {
	const account = await signUp();
	await openApp();
	await tap("Sign in");
	await type("Login ID", account.loginId);
	await type("Password", "not-the-password");
	await tap("Sign in");
	await see("That password is not right.");
	await type("Password", PASSWORD);
	await tap("Sign in");
	await type("Name", "민아");
	await tap("Done");
	expect(await screen.findByTestId("Home tab")).toBeOnTheScreen();
});

test("a deep link opens its screen", async () => {
	await openApp({ as: await signUp("owner"), path: "chats" });
	expect(await screen.findByRole("heading", { name: "Chats" })).toBeOnTheScreen();
});
