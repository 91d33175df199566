export const SITE_URL = location.origin;

/** Many desktop and in-app browsers have no share sheet. */
export const CAN_SHARE_LINKS = "share" in navigator;

/** The promise rejects when the user closes the sheet, which is not an error. */
export const shareLink = (text, url) => navigator.share({ text, url }).catch(() => {});
