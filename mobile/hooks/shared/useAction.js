import { onlineManager } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { askForAlertsAfterWriting } from "../../services/alertPermission";
import { ApiError } from "../../services/httpClient";
import { refreshScreens, refreshTopics } from "../../services/queryCache";
import { confirm } from "../../src/stores/useConfirmStore";
import { showToast } from "../../src/stores/useToastStore";

/**
 * A write to the server, as `{ run, pending }`. Offline it is blocked with a toast, a second tap
 * while it runs is ignored, a refusal is shown, and afterwards the open screens refresh.
 *
 * - `changes`: the topics that it changes, from domain/topics.js. ESLint requires it
 * - `ask`: a question for `confirm`, put first
 * - `success`: a toast's text
 * - `onDone(result)`: runs on success
 * - `onRefused(error)`: return true if it showed the refusal itself
 */
export function useAction(write, { changes, ask, success, onDone, onRefused }) {
	const { t } = useTranslation();
	const [pending, setPending] = useState(false);
	const running = useRef(false);

	async function attempt(input) {
		if (!onlineManager.isOnline()) return showToast("error", t("common.offline"));
		if (ask && !(await confirm(ask))) return;
		setPending(true);
		try {
			const result = await write(input);
			if (success) showToast("success", success);
			onDone?.(result);
			refreshTopics(changes);
			askForAlertsAfterWriting(changes);
		} catch (error) {
			if (!(error instanceof ApiError)) throw error;
			// A conflict means that the screen is out of date in some unknown way, so everything is
			// fetched again.
			if (error.status === 409) refreshScreens();
			if (error.mayHaveWorked) refreshTopics(changes);
			const isInDoubt = error.status === 0 && changes.length > 0;
			if (!onRefused?.(error)) showToast("error", isInDoubt ? t("common.noAnswer") : error.message);
		} finally {
			setPending(false);
		}
	}

	async function run(input) {
		if (running.current) return;
		running.current = true;
		await attempt(input).finally(() => (running.current = false));
	}
	return { run, pending };
}
