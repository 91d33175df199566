// Browsers have no keychain. The server's content security policy keeps other scripts out.
const KEY = "token";

export const loadToken = async () => localStorage.getItem(KEY);

export const saveToken = async (token) =>
	token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY);
