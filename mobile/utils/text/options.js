// These build the options of Pills, Chips and PickerField, each as `{ value, label, icon?, hue? }`.
import {
	CATALOGUE,
	CATEGORIES,
	NATIONWIDE_KM,
	PERIODS,
	RADII_KM,
} from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";

export const PERIOD_HUES = { long: "sky", short: "green", same_day: "rose" };

/** Labels each id with its translation under `prefix`, such as "trade.specialty". */
export const optionsOf = (prefix, ids) =>
	ids.map((value) => ({ value, label: t(`${prefix}.${value}`) }));

export const categoryOptions = () =>
	optionsOf("trade.category", CATEGORIES).map((option) => ({
		...option,
		icon: CATALOGUE[option.value].icon,
		hue: CATALOGUE[option.value].hue,
	}));

export const periodOptions = () =>
	optionsOf("trade.period", PERIODS).map((option) => ({
		...option,
		hue: PERIOD_HUES[option.value],
	}));

export const formatRadius = (km, key = "common.km") =>
	t(km === NATIONWIDE_KM ? "listings.nationwide" : key, { km });

export const radiusOptions = (radii = RADII_KM) =>
	radii.map((km) => ({ value: km, label: formatRadius(km) }));

/** The next radius out, if there is one. */
export const widerRadius = (radiusKm, radii = RADII_KM) => radii.find((km) => km > radiusKm);
