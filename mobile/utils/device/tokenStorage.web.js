// Browsers have no keychain. The server's content security policy keeps other scripts out.
export const loadToken = async (key = "token") => localStorage.getItem(key);

export const saveToken = async (token, key = "token") =>
	token ? localStorage.setItem(key, token) : localStorage.removeItem(key);
