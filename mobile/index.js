import { registerRootComponent } from "expo";
import App from "./app/App";
// The background task must be defined as the bundle loads, since it may run with no screen.
import "./services/pollingService";
import { startCrashReports } from "./services/crashService";

registerRootComponent(App);
// This comes second, because import() works only once Expo has loaded. It still runs before
// anything is drawn.
startCrashReports();
