import * as Sentry from "@sentry/react-native";
import { render } from "@testing-library/react-native";
import Constants from "expo-constants";
import { ErrorBoundary } from "../components/shared";
import { startCrashReports } from "../services/crashService";
import { beginSession } from "../services/sessionService";
import { see, signUp, waitFor } from "./support/app";

jest.mock("@sentry/react-native", () => ({
	init: jest.fn(),
	setTag: jest.fn(),
	captureException: jest.fn(),
}));

test("Sentry starts only with a DSN, hears of a crash and the role, and of nothing personal", async () => {
	startCrashReports();
	await beginSession(await signUp("owner"));
	expect(Sentry.init).not.toHaveBeenCalled();

	Constants.expoConfig.extra.sentryDsn = "https://key@sentry.invalid/1";
	startCrashReports();
	const crash = new Error("broken");
	const Broken = () => {
		throw crash;
	};
	jest.spyOn(console, "error").mockImplementation(() => {});
	render(
		<ErrorBoundary>
			<Broken />
		</ErrorBoundary>,
	);
	await see("Something went wrong");
	await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(crash));
	expect(Sentry.setTag).toHaveBeenLastCalledWith("role", "owner");

	const [[{ beforeSend }]] = Sentry.init.mock.calls;
	const sent = beforeSend({
		tags: { role: "owner" },
		user: { ip_address: "192.0.2.1" },
		request: { url: "/api/posts?lat=37.497&lng=127.027" },
		exception: {
			values: [
				{ type: "Error", value: "see you at six" },
				{ type: "TypeError", value: "Cannot read 'x' of 010-1234-5678 민아 on string 'hello'" },
			],
		},
	});
	expect(sent).toEqual({
		tags: { role: "owner" },
		exception: {
			values: [
				{ type: "Error", value: "(withheld)" },
				{ type: "TypeError", value: "Cannot read 'x' of … … on …" },
			],
		},
	});
});
