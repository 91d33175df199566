import Constants from "expo-constants";

const { extra, hostUri } = Constants.expoConfig;

/**
 * The API's address is the build's API_URL if it has one. In development it is on the computer that
 * serves the bundle. Otherwise it is empty, which in a browser means the page's own origin.
 */
export const SERVER_URL =
	extra.apiUrl || (hostUri ? `http://${hostUri.split(":")[0]}:${extra.devApiPort}` : "");
