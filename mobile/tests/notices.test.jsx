import notifee, { AuthorizationStatus, EventType } from "@notifee/react-native";
import { NOTICE_KINDS } from "@local-part-time-job/domain";
import { Platform } from "react-native";
import { SCREENS_BY_STAGE } from "../app/routes";
import { useDeviceTokenStore } from "../src/stores/useDeviceTokenStore";
import { useToastStore } from "../src/stores/useToastStore";
import { describeNotice } from "../utils/notices/looks";
import {
	makeProfile,
	makeResume,
	openApp,
	screen,
	see,
	tap,
	tapTab,
	waitFor,
	within,
} from "./support/app";
import { connected, startChat } from "./support/chat";

afterEach(() => notifee.displayNotification.mockClear());

function tapAlert() {
	const [notification] = notifee.displayNotification.mock.lastCall;
	const [hear] = notifee.onForegroundEvent.mock.lastCall;
	hear({ type: EventType.PRESS, detail: { notification } });
}

test("a message outside its room raises an alert that opens it, unless chat is muted", async () => {
	const { seeker, thread, ownerSays } = await startChat();
	useDeviceTokenStore.setState({ hasAskedForAlerts: false });
	notifee.requestPermission.mockClear();
	await openApp({ as: seeker, path: "profile" });
	await connected();
	expect(notifee.requestPermission).not.toHaveBeenCalled();
	expect(useDeviceTokenStore.getState().token).toEqual(expect.any(String));

	await ownerSays("<b>급구</b>");
	await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
	expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
		id: thread.id,
		title: "박사장",
		body: Platform.OS === "android" ? "&lt;b>급구&lt;/b>" : "<b>급구</b>",
		android: {
			channelId: "alerts",
			smallIcon: "notification_icon",
			pressAction: { id: "default" },
		},
	});
	tapAlert();
	await screen.findByRole("heading", { name: "박사장" });
	await waitFor(() =>
		expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([thread.id]),
	);
	await tap("Back");

	notifee.getNotificationSettings.mockResolvedValueOnce({
		authorizationStatus: AuthorizationStatus.DENIED,
	});
	await ownerSays("알림 권한이 없어도");
	await see("알림 권한이 없어도");
	await waitFor(() => expect(notifee.requestPermission).toHaveBeenCalledTimes(1));
	await tap("Dismiss");
	expect(useToastStore.getState().toast).toBeNull();

	const user = await seeker.put("/me", { mutedTopics: ["chat"] });
	await openApp({ as: { ...seeker, user }, path: "chats" });
	await connected();
	await ownerSays("조용한 메시지");
	await see("조용한 메시지");
	expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test("notices wait in the inbox and on a tab, arrive live, and open their screen in the right role", async () => {
	const { owner, seeker, post, place } = await startChat();
	await makeProfile(seeker, place);
	await owner.post(`/posts/${post.id}/offers`, { seekerId: seeker.id, message: "같이 일해요" });
	const user = await seeker.put("/me", { activeRole: "owner" });
	await openApp({ as: { ...seeker, user }, path: "chats" });
	await tap("Notices, 1 unread");
	await tap(/You have a job offer/);
	await see(/같이 일해요/);
	await waitFor(async () => expect((await seeker.get("/notices/unread")).count).toBe(0));

	await openApp({ as: owner, path: "chats" });
	await connected();
	await seeker.post(`/posts/${post.id}/applications`, { resumeId: (await makeResume(seeker)).id });
	await within(screen.getByTestId("Dashboard tab")).findByText("1");
	expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
		title: "You have a new applicant",
		body: `김민아 · ${post.shopName} · ${post.title}`,
	});
	await tap(/김민아/);
	await see("카페 경력 이력서");
	await tap("Back");
	await tapTab("Dashboard");
	await waitFor(async () => expect((await owner.get("/notices/unread")).count).toBe(0));
});

test.each(Object.keys(NOTICE_KINDS))("a %s notice has its own words and a screen", (kind) => {
	const sample = {
		postId: "post",
		listingId: "listing",
		postTitle: "제목",
		listingTitle: "제목",
		status: { offer_answered: "accepted", moderated: "held" }[kind] ?? "open",
		targetType: "post",
		reason: "scam",
		dueOn: "2027-02-01",
		minimumHourlyWage: 10_700,
		price: 90_000_000,
		expiresOn: "2027-02-01",
		kind: "interview",
		date: "2027-02-01",
		startTime: "18:00",
		minutes: 10,
		changes: [{ field: "monthlyRent", from: 2_000_000, to: 1_000_000 }],
		startsAt: "2027-02-01T06:00:00.000Z",
	};
	const data = Object.fromEntries(NOTICE_KINDS[kind].data.map((field) => [field, sample[field]]));
	const { title, body, target } = describeNotice({
		id: "notice",
		kind,
		data,
		subject: { title: "제목" },
	});
	expect(title).not.toMatch(/^Notices$|{{|undefined/);
	expect(body).not.toBe("");
	// A closed report opens the inbox, since its notice says everything and the content may be gone.
	expect(target.screen === "Notices").toBe(kind === "report_closed");
	expect(SCREENS_BY_STAGE.signedIn).toHaveProperty(target.screen);
});
