import * as SecureStore from "expo-secure-store";

// The token must be readable while the phone is locked, because the background task runs then.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const loadToken = (key = "token") => SecureStore.getItemAsync(key);

export const saveToken = (token, key = "token") =>
	token ? SecureStore.setItemAsync(key, token, ACCESS) : SecureStore.deleteItemAsync(key);
