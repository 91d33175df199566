import { registerRootComponent } from "expo";
import App from "./app/App";
import { startCrashReports } from "./services/crashService";

registerRootComponent(App);
// Second, because import() works only once Expo has been loaded. Nothing has been drawn yet.
startCrashReports();
