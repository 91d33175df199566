import { Share } from "react-native";

/** The server also serves the browser app, in which shared links open. */
export { SERVER_URL as SITE_URL } from "../../src/config/server";

export const CAN_SHARE_LINKS = true;

/** Opens the share sheet. The link is part of the message, since Android takes nothing else. */
export const shareLink = (text, url) => Share.share({ message: `${text}\n${url}` });
