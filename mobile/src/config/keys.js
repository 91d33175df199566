// These are the keys of the hosted services, which app.config.js reads at build time. A service
// whose key is empty is never loaded or called.
import Constants from "expo-constants";

export const mapboxToken = () => Constants.expoConfig.extra.mapboxToken;

export const sentryDsn = () => Constants.expoConfig.extra.sentryDsn;
