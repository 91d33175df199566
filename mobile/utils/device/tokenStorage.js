import * as SecureStore from "expo-secure-store";

export const loadToken = (key = "token") => SecureStore.getItemAsync(key);

export const saveToken = (token, key = "token") =>
	token ? SecureStore.setItemAsync(key, token) : SecureStore.deleteItemAsync(key);
