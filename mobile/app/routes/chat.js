import { lazy } from "react";
import ChatRoom from "../../components/screens/ChatRoom";

export const CHAT_SCREENS = {
	// This screen is not loaded on demand, since a browser that has gone offline could not fetch it.
	ChatRoom: { component: ChatRoom, path: "chats/:id" },
	Notices: { component: lazy(() => import("../../components/screens/Notices")), path: "notices" },
};
