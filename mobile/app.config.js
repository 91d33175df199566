const path = require("node:path");

const API_URL = process.env.API_URL ?? "";
const APP_ID = "kr.localparttimejob.app";
const NIGHT = "#0C0F17";

const TEXTS = {
	ko: {
		CFBundleDisplayName: "가까운알바",
		NSLocationWhenInUseUsageDescription:
			"가까운 일자리와 가게를 거리순으로 보여 드리고, 지도에 핀을 놓을 때 현재 위치를 사용해요.",
		NSPhotoLibraryUsageDescription: "가게, 매물, 이력서에 넣을 사진을 고를 때 사용해요.",
		NSCameraUsageDescription: "가게, 매물, 이력서에 넣을 사진을 찍을 때 사용해요.",
		NSLocalNetworkUsageDescription: "같은 네트워크에 있는 서버에 연결할 때 사용해요.",
		NSMotionUsageDescription:
			"위치 기능에 동작 감지가 포함되어 있지만, 이 앱은 동작이나 운동 정보를 읽지 않아요.",
	},
	en: {
		CFBundleDisplayName: "Local Part Time Job",
		NSLocationWhenInUseUsageDescription:
			"Your location orders jobs and shops by distance, and places your pin on the map.",
		NSPhotoLibraryUsageDescription: "Used to choose photos for a shop, a listing or a resume.",
		NSCameraUsageDescription: "Used to take photos for a shop, a listing or a resume.",
		NSLocalNetworkUsageDescription: "Used to reach a server on the same network.",
		NSMotionUsageDescription:
			"The location feature includes motion sensing, but this app does not read your motion or fitness data.",
	},
};

/** Expo's template and the libraries, chiefly Notifee, request these. The app uses none of them. */
const UNUSED_PERMISSIONS = [
	"ACCESS_NOTIFICATION_POLICY",
	"ACCESS_WIFI_STATE",
	"BROADCAST_CLOSE_SYSTEM_DIALOGS",
	"FOREGROUND_SERVICE",
	"FOREGROUND_SERVICE_DATA_SYNC",
	"SCHEDULE_EXACT_ALARM",
	"SYSTEM_ALERT_WINDOW",
	"USE_FULL_SCREEN_INTENT",
];

/** Notifee ships its Android core as a local Maven repository, but has no plugin that adds it. */
const NOTIFEE_REPOSITORY = path.join(
	path.dirname(require.resolve("@notifee/react-native/package.json")),
	"android/libs",
);

module.exports = {
	// This also names the native projects, so it must be in Latin letters. The names that users see
	// are in `locales`.
	name: TEXTS.en.CFBundleDisplayName,
	slug: "local-part-time-job",
	scheme: "localparttimejob",
	version: require("../package.json").version,
	icon: "./assets/icon.png",
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	locales: Object.fromEntries(
		Object.entries(TEXTS).map(([language, ios]) => [
			language,
			{ ios, android: { app_name: ios.CFBundleDisplayName } },
		]),
	),
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: { CFBundleDevelopmentRegion: "ko", ...TEXTS.ko },
	},
	android: {
		package: APP_ID,
		// The cache holds messages and resumes, which should not be copied to a cloud backup.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/icon-foreground.png",
			monochromeImage: "./assets/icon-monochrome.png",
			backgroundColor: NIGHT,
		},
		blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
	},
	web: {
		name: TEXTS.ko.CFBundleDisplayName,
		output: "single",
		bundler: "metro",
		lang: "ko",
		favicon: "./assets/favicon.png",
		themeColor: NIGHT,
	},
	plugins: [
		"@react-native-community/datetimepicker",
		"@rnmapbox/maps",
		// Sentry's plugin adds a build step that uploads source maps, which fails without an account.
		...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
		"expo-background-task",
		"expo-font",
		"./withNotificationIcon",
		[
			"expo-build-properties",
			{
				android: {
					extraMavenRepos: [NOTIFEE_REPOSITORY],
					usesCleartextTraffic: API_URL.startsWith("http:"),
				},
				// Built with Xcode 27, an app that has not adopted UIKit's scenes crashes at launch.
				ios: { enableSceneSupport: true },
			},
		],
		["expo-image-picker", { microphonePermission: false }],
		["expo-localization", { supportedLocales: Object.keys(TEXTS) }],
		[
			"expo-location",
			{
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				// The library always links CoreMotion, and the App Store rejects an app that does so without
				// this usage text.
				motionUsagePermission: TEXTS.ko.NSMotionUsageDescription,
			},
		],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{ image: "./assets/splash.png", imageWidth: 160, backgroundColor: NIGHT },
		],
	],
	extra: {
		apiUrl: API_URL.replace(/\/+$/, ""),
		devApiPort: process.env.DEV_API_PORT ?? "3000",
		mapboxToken: process.env.MAPBOX_TOKEN ?? "",
		sentryDsn: process.env.SENTRY_DSN ?? "",
	},
};
