import {
	coveredWeekdays,
	groupDigits,
	isRealDate,
	postFromTemplate,
	postRecord,
	touchesNight,
	tradeCorrections,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { changePost, createPost, fetchPost } from "../../services/postService";
import { confirm } from "../../src/stores/useConfirmStore";
import { showToast } from "../../src/stores/useToastStore";
import { today } from "../../utils/text/format";
import { useConfig } from "../shared/useConfig";
import { blankPost, valuesOf } from "./usePostStart";
import { useEditorForm } from "../shared/useEditorForm";
import { useSteps } from "../shared/useSteps";

/** The weekdays that can be worked between the dates in the form. */
export const possibleWeekdays = (values) =>
	isRealDate(values.startDate) && !(values.endDate && values.endDate < values.startDate)
		? coveredWeekdays(values)
		: WEEKDAYS;

/** With no possible day ticked, the weekdays follow the dates. */
function withPossibleWeekdays(values) {
	const ticked = possibleWeekdays(values).filter((day) => values.weekdays?.includes(day));
	return { ...values, weekdays: ticked.length > 0 ? ticked : null };
}

const asTyped = (values) => ({ ...values, hourlyWage: groupDigits(values.hourlyWage) });

const schema = z.preprocess(withPossibleWeekdays, postRecord.create);

/**
 * The post editor's `form`, its live `values` and `shop`, its place among the `steps`, and the
 * changes that one field brings about in others. `form.submit(status?)` saves.
 */
export function usePostEditor({ post, shops, values: defaultValues, step }, steps) {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const { rates } = useConfig();
	const indexOf = (name) => steps.findIndex((candidate) => candidate.name === name);
	const place = useSteps(steps, indexOf(step));

	const form = useEditorForm({
		schema,
		defaultValues: asTyped(defaultValues),
		changes: ["posts"],
		record: post,
		fieldsOf: valuesOf,
		read: () => fetchPost(post.id),
		create: (fields, key, status) => createPost({ ...fields, status }, key),
		change: (id, changes, status) => changePost(id, { ...changes, status }),
		onInvalid: place.showFaults,
		onDone(saved) {
			const isNowOpen = saved.status === "open" && post?.status !== "open";
			showToast("success", isNowOpen ? t("publishing.editor.published") : t("common.saved"));
			if (isNowOpen && !post) navigation.replace("PostDetail", { id: saved.id });
			else navigation.goBack();
		},
	});
	const values = useWatch({ control: form.control });
	const { errors, dirtyFields } = useFormState({ control: form.control });
	const shop = shops.find(({ id }) => id === values.shopId) ?? shops[0];

	function set(changes) {
		for (const [name, value] of Object.entries(changes)) {
			form.setValue(name, value, { shouldDirty: true });
			form.clearErrors(name);
		}
	}

	const wasNight = useRef(touchesNight(defaultValues));
	// What the box was before the night ticked it, so that an earlier end puts it back.
	const adultsOnlyByDay = useRef(false);
	function followHours() {
		const hours = form.getValues();
		if (!hours.startTime || !hours.endTime) return;
		const isNight = touchesNight(hours);
		if (isNight === wasNight.current) return;
		wasNight.current = isNight;
		if (isNight) adultsOnlyByDay.current = hours.adultsOnly;
		set({ adultsOnly: isNight || adultsOnlyByDay.current });
	}

	async function applyTemplate(category, template) {
		const question = {
			title: t("publishing.templates.replace.title"),
			message: t("publishing.templates.replace.message"),
			confirmLabel: t("publishing.templates.replace.confirm"),
		};
		const hasWork = Object.keys(dirtyFields).some((name) => name !== "shopId");
		if (hasWork && !(await confirm(question))) return;
		const fields = postFromTemplate(template, { language: i18n.language, now: Date.now(), rates });
		form.reset(asTyped({ ...blankPost(shop, rates), ...fields, category }));
		wasNight.current = touchesNight(fields);
		adultsOnlyByDay.current = false;
		place.goTo(indexOf("pay"));
	}

	return {
		post,
		shops,
		shop,
		form,
		values: withPossibleWeekdays(values),
		place,
		faultySteps: place.stepsHolding(Object.keys(errors)),
		set,
		applyTemplate,
		followHours,
		followTrade: () => set(tradeCorrections(form.getValues())),
		followPeriod: (period) => period === "same_day" && set({ startDate: today(), endDate: null }),
	};
}
