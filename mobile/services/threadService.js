import { t } from "../src/locales/i18n";
import { showToast } from "../src/stores/useToastStore";
import { openFile } from "../utils/device/unsentFiles";
import { api, ApiError } from "./httpClient";
import { uploadPhoto } from "./photoService";

export const openThread = (context) => api.post("/threads", context);

export const fetchThreads = (cursor) => api.get("/threads", { cursor });

export const threadQuery = (id) => ({
	queryKey: ["threads", "one", id],
	queryFn: () => api.get(`/threads/${id}`),
});

export const fetchUnreadMessages = () => api.get("/threads/unread");

export const fetchMessages = (id, query) => api.get(`/threads/${id}/messages`, query);

export const endThread = (id) => api.post(`/threads/${id}/end`);

const READ_AGAIN_MS = 1000;

/**
 * Resolves to the uploaded photo's URL, or to null if the photo can never be uploaded. Reloading a
 * browser breaks off the reading of a file, so a photo counts as unreadable only if it fails twice.
 */
export async function uploadChatPhoto(asset, isSecondTry = false) {
	try {
		return await uploadPhoto({ ...asset, uri: await openFile(asset.uri) }, "chat", () => {});
	} catch (error) {
		const isRefusal = error instanceof ApiError;
		if (isRefusal && ![413, 422].includes(error.status)) throw error;
		if (!isRefusal && !isSecondTry) {
			await new Promise((resolve) => setTimeout(resolve, READ_AGAIN_MS));
			return uploadChatPhoto(asset, true);
		}
		showToast("error", isRefusal ? error.message : t("chat.attach.unreadable"));
		return null;
	}
}

export const proposeAppointment = (threadId, fields) =>
	api.post(`/threads/${threadId}/appointments`, fields);

export const answerAppointment = (id, status) => api.put(`/appointments/${id}`, { status });
