import * as SecureStore from "expo-secure-store";

const KEY = "token";

export const loadToken = () => SecureStore.getItemAsync(KEY);

export const saveToken = (token) =>
	token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
