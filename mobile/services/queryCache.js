// The server's latest answers are kept on the device, so that every list opens offline.
import { DAY_MS, knownTopics } from "@local-part-time-job/domain";
import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import {
	persistQueryClientRestore,
	persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { Image } from "expo-image";
import { AppState } from "react-native";
import { onUserLeft } from "../src/stores/useSessionStore";
import { gathered } from "../utils/timing/gathered";
import { topicsShownBy } from "./queryTopics";

/** Raise this when the shape of an answer changes. The cache is then dropped and fetched again. */
const CACHE_VERSION = "1";
const KEPT_MS = 14 * DAY_MS;
/** Android cannot read back a stored value over 2 MB, and a Hangul character takes three bytes. */
const KEPT_CHARACTERS = 650_000;
/**
 * Saving the cache blocks several frames, so it is delayed until the screen has responded to the
 * tap that caused it.
 */
const SAVE_AFTER_MS = 1000;

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			gcTime: KEPT_MS,
			// A query would otherwise report changes only to the properties that have been read. Parts of a
			// screen are drawn late, and would never hear of an answer that came before they first looked.
			notifyOnChangeProps: "all",
			// A request that the server refused is not retried, since it would only be refused again.
			retry: (failures, error) => failures < 2 && (error.status === 0 || error.status >= 500),
		},
	},
});

/** Of a paged list, only the first page is worth keeping. */
function firstPageOnly(query) {
	const { data } = query.state;
	if (!data?.pages) return query;
	return {
		...query,
		state: {
			...query.state,
			data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
		},
	};
}

/** Serialises as many answers as fit, starting with the most recently fetched. */
function serialize(stored) {
	let room = KEPT_CHARACTERS;
	const queries = stored.clientState.queries
		.map(firstPageOnly)
		.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
		.filter((query) => {
			const { length } = JSON.stringify(query);
			if (length > room) return false;
			room -= length;
			return true;
		});
	return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

const persistOptions = {
	queryClient,
	persister: createAsyncStoragePersister({
		storage: AsyncStorage,
		key: "cache",
		serialize,
		throttleTime: 0,
	}),
	buster: CACHE_VERSION,
	maxAge: KEPT_MS,
	dehydrateOptions: {
		// A list whose last refresh failed is stored too, since that is when the cache is needed most.
		shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.stored !== false,
	},
};

export const restoreCache = () => persistQueryClientRestore(persistOptions);

/** Stores the cache soon after each new answer, until the function that it returns is called. */
export function keepCache() {
	let isKeeping = true;
	const saveSoon = gathered(
		() => isKeeping && persistQueryClientSave(persistOptions),
		SAVE_AFTER_MS,
	);
	const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action }) => {
		if (type === "removed" || action?.type === "success") saveSoon();
	});
	return () => {
		isKeeping = false;
		unsubscribe();
	};
}

/** Marks everything stale, so that the open screens fetch again. */
export const refreshScreens = () => queryClient.invalidateQueries();

/** Marks as stale only the queries that show one of `topics`. */
export function refreshTopics(topics) {
	const changed = new Set(knownTopics(topics));
	// A restored query may have a key that only an earlier release used, and so no topics.
	const predicate = ({ queryKey }) => topicsShownBy(queryKey)?.some((topic) => changed.has(topic));
	return queryClient.invalidateQueries({ predicate });
}

onUserLeft(() => {
	queryClient.clear();
	persistOptions.persister.removeClient();
	// The image cache may hold applicants' photos.
	Image.clearDiskCache();
});

// NetInfo's own reachability test would call an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
	NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);
focusManager.setEventListener((setFocused) => {
	const subscription = AppState.addEventListener("change", (state) =>
		setFocused(state === "active"),
	);
	return () => subscription?.remove();
});
