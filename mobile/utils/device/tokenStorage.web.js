// Browsers have no keychain, so the token is kept in localStorage. The server's content security
// policy stops other scripts from running on the page and reading it.
export const loadToken = async (key = "token") => localStorage.getItem(key);

export const saveToken = async (token, key = "token") =>
	token ? localStorage.setItem(key, token) : localStorage.removeItem(key);
