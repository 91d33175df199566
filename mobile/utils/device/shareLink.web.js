export const SITE_URL = location.origin;

/** Many desktop and in-app browsers have no share sheet. */
export const CAN_SHARE_LINKS = "share" in navigator;

/** Closing the sheet rejects, and is no fault. */
export const shareLink = (text, url) => navigator.share({ text, url }).catch(() => {});
