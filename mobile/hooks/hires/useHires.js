import {
	addDays,
	CHANGEABLE_TERMS,
	hireChange,
	termsChange,
	termsOn,
} from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { changeHire, changeHireTerms, fetchHire } from "../../services/hireService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { today } from "../../utils/text/format";
import { useAction } from "../shared/useAction";
import { useSchemaForm } from "../shared/useSchemaForm";

export const useHire = (id) => useQuery({ queryKey: ["hires", id], queryFn: () => fetchHire(id) });

/** Which side of a hire the user is on: "owner" or "worker". */
export const useSide = (hire) => (useUser()?.id === hire.ownerId ? "owner" : "worker");

/**
 * Cancels a hire before its work begins, after asking. Either the owner or the worker can do so.
 */
export function useHireCancelling(hire) {
	const { t } = useTranslation();
	const side = useSide(hire);
	return useAction(() => changeHire(hire.id, { status: "cancelled" }), {
		changes: ["hires", "applications", "offers"],
		ask: {
			title: t(`hires.cancel.${side}.title`, { name: hire.worker.displayName }),
			message: t(`hires.cancel.${side}.message`),
			confirmLabel: t(`hires.cancel.${side}.action`),
			cancelLabel: t("people.mine.keep"),
			destructive: true,
		},
		success: t(`hires.cancel.${side}.done`),
	});
}

/** `run(sharesPhone)` is the worker's choice of whether the owner sees the phone number. */
export const usePhoneSharing = (hire) =>
	useAction((sharesPhone) => changeHire(hire.id, { sharesPhone }), { changes: ["hires"] });

/** A form for one field of a hire: `lastDay` or `reportNote`. */
export function useHireFieldForm(hire, name, onDone) {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: hireChange,
		defaultValues: { [name]: hire[name] },
		save: (values) => changeHire(hire.id, { [name]: values[name] }),
		changes: ["hires"],
		success: t("common.saved"),
		onDone,
	});
}

/**
 * Builds the form that changes a hire's terms from a date. It sends only the terms that the owner
 * edited, so that changes dated for other days are not undone.
 */
export function useTermsForm(hire, onDone) {
	const { t } = useTranslation();
	const [defaultValues] = useState(() => {
		const tomorrow = addDays(today(), 1);
		const soonest = hire.lastDay && hire.lastDay < tomorrow ? today() : tomorrow;
		const from = hire.firstDay > soonest ? hire.firstDay : soonest;
		const terms = termsOn(hire, from);
		return { from, ...Object.fromEntries(CHANGEABLE_TERMS.map((name) => [name, terms[name]])) };
	});
	const isSent = ([name, value]) =>
		name === "from" || String(value) !== String(defaultValues[name]);
	return useSchemaForm({
		schema: termsChange,
		defaultValues,
		save: (values) =>
			changeHireTerms(hire.id, Object.fromEntries(Object.entries(values).filter(isSent))),
		changes: ["hires"],
		success: t("hires.change.done"),
		onDone,
	});
}
