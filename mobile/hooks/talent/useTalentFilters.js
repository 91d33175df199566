import { tradeItems } from "@local-part-time-job/domain";
import { useState } from "react";

const NONE = {
	category: [],
	period: [],
	specialty: [],
	certificate: [],
	minExperienceMonths: null,
	healthCertificate: null,
};

/**
 * Drops the specialties and certificates that the chosen categories do not offer. They would
 * otherwise keep filtering with no chip to turn them off.
 */
function stillOffered(values) {
	const specialties = tradeItems("specialties", values.category);
	const certificates = tradeItems(
		"certificates",
		values.category.length > 0 ? values.category : undefined,
	);
	return {
		...values,
		specialty: values.specialty.filter((item) => specialties.includes(item)),
		certificate: values.certificate.filter((item) => certificates.includes(item)),
	};
}

/** Holds the filters of Talent search. `count` is the number of values that are chosen. */
export function useTalentFilters() {
	const [values, setValues] = useState(NONE);
	return {
		values,
		count: Object.values(values).flat().filter(Boolean).length,
		change: (changes) => setValues((before) => stillOffered({ ...before, ...changes })),
		clear: () => setValues(NONE),
	};
}
