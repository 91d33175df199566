import { useEffect, useState } from "react";
import { pickPhotos } from "../../services/photoService";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { keepFile, openFile } from "../../utils/device/unsentFiles";
import { useSendMessage } from "./useRoom";

const MOST_AT_ONCE = 5;

/**
 * Returns a function that picks photos from the "library" or the "camera", and queues one message
 * for each.
 */
export function usePhotoSending(threadId) {
	const { t } = useTranslation();
	const queue = useSendMessage(threadId);
	return async (source) => {
		const { assets = [], problem } = await pickPhotos(source, MOST_AT_ONCE);
		if (problem) showToast("error", t(`chat.attach.${problem}`));
		// A browser's file chooser cannot limit how many files are picked, so the limit is applied
		// here.
		if (assets.length > MOST_AT_ONCE) showToast("info", t("photos.tooMany", { max: MOST_AT_ONCE }));
		for (const { uri, mimeType } of assets.slice(0, MOST_AT_ONCE)) {
			await keepFile(uri);
			queue({ photo: { uri, mimeType } });
		}
	};
}

/** Returns the image source of a photo in the outbox, or null until its file is opened. */
export function useUnsentPhoto({ uri }) {
	const [source, setSource] = useState(null);
	useEffect(() => {
		openFile(uri).then((opened) => setSource({ uri: opened }));
	}, [uri]);
	return source;
}
