// Expo's own fetch is a stub under Jest. This keeps Node's fetch, which can reach the test server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNCOMPILED =
	"react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry|@rnmapbox|@notifee|@gluestack-ui|supercluster|kdbush";

const project = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	rootDir: __dirname,
	roots: ["<rootDir>/tests"],
	testMatch: ["**/*.test.js?(x)"],
	setupFiles: [
		"react-native-gesture-handler/jestSetup",
		"<rootDir>/tests/support/nativeModules.js",
		"<rootDir>/tests/support/photoModules.js",
		"<rootDir>/tests/support/backgroundModules.js",
	],
	setupFilesAfterEnv: ["<rootDir>/tests/support/eachTest.js"],
	transform: {
		"/node_modules/react-native-reanimated/.*\\.[jt]sx?$": [
			"<rootDir>/tests/support/lazyTransformer.js",
			{ platform },
		],
	},
	transformIgnorePatterns: [
		`/node_modules/(?!(${UNCOMPILED}))`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
});

module.exports = {
	projects: [project("ios"), project("android")],
	globalSetup: "<rootDir>/tests/support/startServer.js",
	globalTeardown: "<rootDir>/tests/support/stopServer.js",
	maxWorkers: Math.min(4, require("node:os").availableParallelism()),
	workerIdleMemoryLimit: "1500MB",
	testTimeout: 180_000,
};
