import { onlineManager } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { askForAlertsAfterWriting } from "../../services/alertPermission";
import { ApiError } from "../../services/httpClient";
import { refreshScreens, refreshTopics } from "../../services/queryCache";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { showToast } from "../../src/stores/useToastStore";

/**
 * Wraps a write to the server as `{ run, pending }`. While offline it shows a toast and writes
 * nothing. It ignores a second tap, shows any refusal, and refreshes the open screens afterwards.
 *
 * - `changes` lists the topics that it changes, from domain/topics.js. ESLint requires it.
 * - `ask` is a question for `confirm`, which is asked before writing.
 * - `success` is the text of a toast to show afterwards.
 * - `onDone(result)` runs on success.
 * - `onRefused(error)` returns true if it has shown the refusal itself.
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
