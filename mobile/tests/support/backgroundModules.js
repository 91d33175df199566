// These stand in for the native modules of the task libraries. The libraries' JavaScript is real.
jest.mock("expo-task-manager/build/ExpoTaskManager", () => {
	const { device } = require("./device");
	return {
		__esModule: true,
		default: {
			EVENT_NAME: "TaskManager.executeTask",
			addListener() {},
			removeListeners() {},
			isTaskRegisteredAsync: async (name) => device.tasks.has(name),
			notifyTaskFinishedAsync: async (name, { result }) => device.onTaskFinished(result),
		},
	};
});

jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => {
	const { device } = require("./device");
	return {
		__esModule: true,
		default: {
			getStatusAsync: async () => 2,
			registerTaskAsync: async (name, options) => void device.tasks.set(name, options),
			unregisterTaskAsync: async (name) => void device.tasks.delete(name),
		},
	};
});

// Expo's Jest preset pretends to be Expo Go, which has no background tasks. The app never runs
// there.
jest.mock("expo/src/environment/ExpoGo", () => ({
	isRunningInExpoGo: () => false,
	getExpoGoProjectConfig: () => null,
}));
