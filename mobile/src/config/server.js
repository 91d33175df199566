import Constants from "expo-constants";

const { extra, hostUri } = Constants.expoConfig;

/**
 * Where the API is: the build's API_URL; else, in development, on the computer that serves the
 * bundle; else the page's own origin, which only a browser has.
 */
export const SERVER_URL =
	extra.apiUrl || (hostUri ? `http://${hostUri.split(":")[0]}:${extra.devApiPort}` : "");
