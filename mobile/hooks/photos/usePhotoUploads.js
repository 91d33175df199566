import { onlineManager } from "@tanstack/react-query";
import { useState } from "react";
import { ApiError } from "../../services/httpClient";
import { pickPhotos, uploadPhoto } from "../../services/photoService";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";

/**
 * Picks photos and uploads them in the order in which they were picked. `progress` holds a fraction
 * for each unfinished upload, and `problem` explains the last failure. `onStart` is given a promise
 * that settles when the uploads end.
 */
export function usePhotoUploads({ purpose, max, used, onStart, onUploaded }) {
	const { t } = useTranslation();
	const [progress, setProgress] = useState([]);
	const [problem, setProblem] = useState(null);
	const room = max - used;

	async function uploadInTurn(assets) {
		const unsent = [];
		for (const [index, asset] of assets.entries()) {
			const report = (fraction) => setProgress([fraction, ...assets.slice(index + 1).map(() => 0)]);
			report(0);
			try {
				onUploaded(await uploadPhoto(asset, purpose, report));
			} catch (error) {
				const reason = error instanceof ApiError ? error.message : t("photos.unreadable");
				if (error.status === 0 || error.status >= 500) unsent.push(asset);
				setProblem({ message: t("photos.failed", { reason }), unsent });
				// The field may be out of sight by now, so the failure is also shown as a toast.
				showToast("error", t("photos.notAdded"));
			}
		}
		setProgress([]);
	}

	function upload(assets) {
		setProblem(assets.length > room ? { message: t("photos.tooMany", { max }) } : null);
		onStart(uploadInTurn(assets.slice(0, room)));
	}

	async function add(source) {
		if (!onlineManager.isOnline()) return showToast("error", t("common.offline"));
		const { assets, problem } = await pickPhotos(source, room);
		if (assets) upload(assets);
		else setProblem({ message: t(`photos.${problem}`), isDenied: problem !== "unreadable" });
	}

	return {
		progress,
		problem,
		canAdd: room > 0 && progress.length === 0,
		fromLibrary: () => add("library"),
		fromCamera: () => add("camera"),
		retry: problem?.unsent?.length > 0 && progress.length === 0 && (() => upload(problem.unsent)),
	};
}
