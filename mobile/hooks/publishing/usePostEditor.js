import {
	chosenFieldsOf,
	DEFAULT_RADIUS_KM,
	isPaidHourly,
	payFieldOf,
	postFromTemplate,
	roundPayAt,
	touchesNight,
	tradeCorrections,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { fetchGoingRate } from "../../services/hiringService";
import { changePost, createPost, fetchPostToEdit } from "../../services/postService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { showToast } from "../../src/stores/useToastStore";
import { today } from "../../utils/text/format";
import { useConfig } from "../shared/useConfig";
import { amountAt, asTyped, editorSchema, liveValues, typedWon } from "./postValues";
import { blankPost } from "./usePostStart";
import { useEditorForm } from "../shared/useEditorForm";
import { useSteps } from "../shared/useSteps";

/**
 * Runs the post editor. It returns the `form`, its live `values` and `shop`, the current `place`
 * among the `steps`, and the functions that update other fields when one changes.
 * `form.submit(status?)` saves the post.
 */
export function usePostEditor({ post, shops, values: defaultValues, step }, steps) {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const { rates } = useConfig();
	const indexOf = (name) => steps.findIndex((candidate) => candidate.name === name);
	const place = useSteps(steps, indexOf(step));

	const form = useEditorForm({
		schema: editorSchema,
		defaultValues: asTyped(defaultValues),
		changes: ["posts"],
		record: post,
		fieldsOf: chosenFieldsOf,
		read: () => fetchPostToEdit(post.id),
		create: (fields, key, status) => createPost({ ...fields, status }, key),
		change: (id, changes, version, status) => changePost(id, { ...changes, status }, version),
		onInvalid: place.showFaults,
		onDone(saved) {
			// If the post was held, its own screen explains why.
			if (saved.held) return navigation.popTo("PostDetail", { id: saved.id });
			const isNowOpen = saved.status === "open" && (post?.status !== "open" || post.held);
			showToast("success", isNowOpen ? t("publishing.editor.published") : t("common.saved"));
			if (isNowOpen) navigation.popTo("PostDetail", { id: saved.id });
			else navigation.goBack();
		},
	});
	const typed = useWatch({ control: form.control });
	const { errors, dirtyFields } = useFormState({ control: form.control });
	const shop = shops.find(({ id }) => id === typed.shopId) ?? shops[0];
	const values = liveValues(typed, shop);

	function set(changes) {
		for (const [name, value] of Object.entries(changes)) {
			form.setValue(name, value, { shouldDirty: true });
			form.clearErrors(name);
		}
	}

	const wasNight = useRef(touchesNight(defaultValues));
	// Night hours tick the adults-only box. This remembers its earlier value, so that it can be put
	// back if the shift no longer touches the night.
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

	/** Fills a blank amount with the going rate. If that is unknown, the owner types one. */
	async function suggestPay(fields) {
		const area = { lat: shop.lat, lng: shop.lng, radiusKm: DEFAULT_RADIUS_KM };
		const rate = await fetchGoingRate({ ...area, category: fields.category }).catch(() => null);
		const { title, payType, payAmount } = form.getValues();
		const isUntouched = title === fields.title && payType === fields.payType && !payAmount;
		if (rate?.median && isUntouched)
			form.setValue("payAmount", typedWon(roundPayAt(fields, shop, rate.median).payAmount));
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
		if (!isPaidHourly(fields)) await suggestPay({ ...fields, category });
	}

	/**
	 * A one-day job today has the period `same_day`. On a later day it is a `short` post of one day.
	 */
	function chooseDay(date) {
		const dates =
			date === today() ? { period: "same_day", endDate: null } : { period: "short", endDate: date };
		set({ ...dates, startDate: date });
		if (values.payType === "monthly") followPayType("daily");
	}

	// This remembers the pay that the owner last typed, and what the latest conversion turned it into.
	const conversion = useRef(null);

	/**
	 * Converts the amount when the pay type changes, so that the job still pays the same. Conversions
	 * round down, so each one starts from what the owner typed and not from the previous conversion.
	 */
	function followPayType(payType) {
		const held = form.getValues();
		const shown = { payType: values.payType, [payFieldOf(values)]: held[payFieldOf(values)] };
		const isUntouched = hashKey([shown]) === conversion.current?.shown;
		const named = isUntouched ? conversion.current.named : shown;
		const { hourlyWage } = liveValues({ ...held, ...named }, shop);
		const next = { ...held, payType };
		const amount = typedWon(hourlyWage && amountAt(next, shop, hourlyWage));
		const pay = payType === named.payType ? named : { payType, [payFieldOf(next)]: amount };
		conversion.current = { named, shown: hashKey([pay]) };
		set({ ...pay, ...(payType === "monthly" && { paidSameDay: false }) });
	}

	return {
		post,
		shops,
		shop,
		form,
		values,
		place,
		faultySteps: place.stepsHolding(Object.keys(errors)),
		set,
		applyTemplate,
		followHours,
		followTrade: () => set(tradeCorrections(form.getValues())),
		followPayType,
		chooseDay,
	};
}
