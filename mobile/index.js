import { registerRootComponent } from "expo";
import App from "./app/App";
import { startCrashReports } from "./services/crashService";

startCrashReports();
registerRootComponent(App);
