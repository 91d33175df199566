module.exports = {
	name: "가까운알바",
	slug: "local-part-time-job",
	scheme: "localparttimejob",
	version: require("../package.json").version,
	userInterfaceStyle: "automatic",
	web: { output: "single", bundler: "metro", lang: "ko" },
	extra: { apiUrl: process.env.API_URL },
};
