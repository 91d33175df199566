// Android draws a notification's small icon as a silhouette, so the launcher icon, which Notifee
// uses by default, shows as a blank disc. Notifee has no plugin that would add another.
const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

async function copyIcon(config) {
	const { projectRoot, platformProjectRoot } = config.modRequest;
	await fs.cp(
		path.join(projectRoot, "assets/notification-icon.png"),
		path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi/notification_icon.png"),
	);
	return config;
}

module.exports = (config) => withDangerousMod(config, ["android", copyIcon]);
