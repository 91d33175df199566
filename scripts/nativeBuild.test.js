// These tests check what can be known of the phone builds without Xcode or the Android SDK: that
// both bundles compile, and which permissions the generated native projects ask for.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { before, describe, test } from "node:test";
import { scratchFolder } from "../tests/support/scratchFolder.js";
import { expo, MOBILE } from "./expo.js";

const scratch = scratchFolder();

const read = (...parts) => fs.readFileSync(path.join(...parts), "utf8");
const allMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

test("the iOS and Android bundles compile", () => {
	const output = path.join(scratch, "bundles");
	// Hermes ships no compiler for Linux on Arm.
	const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
	expo(["export", "-p", "ios", "-p", "android", "--output-dir", output, ...bytecode], {
		env: { API_URL: "https://jobs.example.com" },
	});
	const { fileMetadata } = JSON.parse(read(output, "metadata.json"));
	for (const platform of ["ios", "android"])
		assert.ok(fs.statSync(path.join(output, fileMetadata[platform].bundle)).size > 1_000_000);
});

test("a phone's release bundle is refused without API_URL", () => {
	const log = path.join(scratch, "refusal.log");
	const output = fs.openSync(log, "w");
	const args = ["export", "-p", "ios", "--output-dir", path.join(scratch, "refused")];
	assert.throws(() => expo(args, { env: { API_URL: "" }, stdio: ["ignore", output, output] }));
	assert.match(read(log), /release build needs API_URL/);
});

describe("the native projects", () => {
	// The projects are generated from a copy, so that a developer's own android/ and ios/ are left
	// alone.
	const app = path.join(scratch, "mobile");
	const ios = (...parts) => read(app, "ios", "LocalPartTimeJob", ...parts);
	const android = (...parts) => read(app, "android/app/src/main", ...parts);

	before(() => {
		for (const file of [
			"../package.json",
			"package.json",
			"app.config.js",
			"assets",
			"withNotificationIcon.js",
		])
			fs.cpSync(path.join(MOBILE, file), path.join(app, file), { recursive: true });
		const modules = "../node_modules";
		fs.symlinkSync(path.join(MOBILE, modules), path.join(app, modules), "junction");
		expo(["prebuild", "--no-install"], { cwd: app, env: { CI: "1" } });
	});

	test("Android asks only for what the app uses, with its libraries' requests merged in", () => {
		const { dependencies } = createRequire(`${MOBILE}/`)("./package.json");
		const manifests = Object.keys(dependencies)
			.map((name) =>
				path.join(scratch, "node_modules", name, "android/src/main/AndroidManifest.xml"),
			)
			.filter((file) => fs.existsSync(file))
			.map((file) => read(file));
		const requests = [android("AndroidManifest.xml"), ...manifests].flatMap((manifest) =>
			allMatches(manifest, /(<uses-permission[^>]*>)/g),
		);
		const nameOf = (request) => /permission\.(\w+)/.exec(request)[1];
		const blocked = requests.filter((request) => request.includes('"remove"')).map(nameOf);
		const asked = new Set(requests.map(nameOf).filter((name) => !blocked.includes(name)));

		assert.deepEqual([...asked].sort(), [
			"ACCESS_COARSE_LOCATION",
			"ACCESS_FINE_LOCATION",
			"ACCESS_NETWORK_STATE",
			"CAMERA",
			"INTERNET",
			"READ_EXTERNAL_STORAGE",
			"VIBRATE",
			"WRITE_EXTERNAL_STORAGE",
		]);
		// Notifee's requests come from a prebuilt archive, so they are not among those above.
		for (const name of ["SCHEDULE_EXACT_ALARM", "FOREGROUND_SERVICE", "USE_FULL_SCREEN_INTENT"])
			assert.ok(blocked.includes(name), name);
		// Without it, reminders and the poll would not come back after a reboot.
		assert.ok(!blocked.includes("RECEIVE_BOOT_COMPLETED"));
	});

	test("iOS asks only for what the app uses, and explains each in both languages", () => {
		const asked = allMatches(ios("Info.plist"), /<key>(NS\w+UsageDescription)</g).sort();
		assert.deepEqual(asked, [
			"NSCameraUsageDescription",
			"NSLocalNetworkUsageDescription",
			"NSLocationWhenInUseUsageDescription",
			// The app never asks for this one, but the App Store requires its text.
			"NSMotionUsageDescription",
			"NSPhotoLibraryUsageDescription",
		]);
		// Checking for news is the only background work: there is no location or audio.
		const [, modes] = /UIBackgroundModes<(.*?)<\/array>/s.exec(ios("Info.plist"));
		for (const mode of allMatches(modes, /<string>(.*?)</g))
			assert.match(mode, /^(fetch|processing)$/);
		for (const [language, letters] of Object.entries({ ko: "가-힣", en: "A-Z" })) {
			const texts = ios("Supporting", `${language}.lproj`, "InfoPlist.strings");
			for (const key of asked) assert.match(texts, new RegExp(`${key}"? = "[${letters}]`));
		}
	});

	test("iOS adopts scenes, phones stay upright, and Android has its notification icon", () => {
		assert.match(ios("Info.plist"), /<key>UISceneDelegateClassName</);
		const [, onPhones] = /UISupportedInterfaceOrientations<(.*?)<\/array>/s.exec(ios("Info.plist"));
		assert.doesNotMatch(onPhones, /Landscape/);
		assert.match(android("AndroidManifest.xml"), /screenOrientation="portrait"/);
		assert.match(android("res/drawable-xxxhdpi/notification_icon.png"), /^.PNG/);
	});

	test("the build step of Xcode and Gradle takes API_URL from mobile/.env", () => {
		fs.writeFileSync(path.join(app, ".env"), "API_URL=https://store.example.com\n");
		const step = path.join(scratch, "node_modules/expo-constants/scripts/getAppConfig.js");
		execFileSync(process.execPath, [step, app, scratch], { env: {}, stdio: "ignore" });
		assert.equal(JSON.parse(read(scratch, "app.config")).extra.apiUrl, "https://store.example.com");
	});

	test("both carry the app's name in each language, and open its deep links", () => {
		assert.match(ios("Supporting/ko.lproj/InfoPlist.strings"), /DisplayName"? = "가까운알바"/);
		assert.match(ios("Supporting/en.lproj/InfoPlist.strings"), /= "Local Part Time Job"/);
		assert.match(android("res/values-b+ko/strings.xml"), /"app_name">"?가까운알바/);
		assert.match(android("res/values-b+en/strings.xml"), /"app_name">"?Local Part Time Job/);
		assert.match(ios("Info.plist"), /<string>localparttimejob<\/string>/);
		assert.match(android("AndroidManifest.xml"), /android:scheme="localparttimejob"/);
	});
});
