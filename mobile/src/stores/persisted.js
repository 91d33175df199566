import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const stores = [];

/**
 * A zustand store that is kept on the device under `name`. When its shape changes, raise
 * `version` and give a `migrate`, so that what an earlier release stored still opens.
 */
export function createPersistedStore(name, initializer, options) {
	const store = create(
		persist(initializer, {
			name,
			version: 1,
			storage: createJSONStorage(() => AsyncStorage),
			...options,
		}),
	);
	stores.push(store);
	return store;
}

/** Resolves once every store made so far has read what the device holds. */
export const restoreStores = () => Promise.all(stores.map((store) => store.persist.rehydrate()));
