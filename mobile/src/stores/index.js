// Modules load on first use, but a persisted store must be restored before the first screen and
// emptied at sign-out even if no screen has used it. So each is listed here.
import "./useCodeReminderStore";
import "./useDeviceKeyStore";
import "./useDeviceTokenStore";
import "./useDraftStore";
import "./useHeardStore";
import "./useHistoryStore";
import "./useOutboxStore";
import "./useOriginStore";
import "./usePlansStore";
import "./usePostFilterStore";
import "./usePreferencesStore";
import "./useListingStore";
import "./useRecentSearchStore";
import "./useSessionStore";
import "./useVisitorStore";

export { restoreStores } from "./persisted";
