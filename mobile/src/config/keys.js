// The hosted services' keys, as app.config.js took them at build time. Without one, its service is
// never loaded or called.
import Constants from "expo-constants";

export const mapboxToken = () => Constants.expoConfig.extra.mapboxToken;

export const sentryDsn = () => Constants.expoConfig.extra.sentryDsn;
