import { CATALOGUE, tradeFieldsOf } from "./catalogue.js";

/** Every post field that only some trade has. */
export const TRADE_FIELDS = Object.values(CATALOGUE).flatMap(({ fields, specialtyFields = {} }) => [
	...fields,
	...Object.values(specialtyFields).flat(),
]);

const CERTIFICATE_LISTS = ["requiredCertificates", "preferredCertificates"];

/**
 * The changes that would leave a post with only what belongs to its category. The schema refuses
 * each field named here, and the editor applies them when the category changes.
 */
export function tradeCorrections(post) {
	const { specialties, certificates } = CATALOGUE[post.category];
	const corrections = {};
	if (post.specialty && !specialties.includes(post.specialty)) corrections.specialty = null;
	for (const list of CERTIFICATE_LISTS) {
		const kept = post[list].filter((certificate) => certificates.includes(certificate));
		if (kept.length < post[list].length) corrections[list] = kept;
	}
	const ownFields = tradeFieldsOf(post);
	for (const field of TRADE_FIELDS)
		if (post[field] && !ownFields.includes(field)) corrections[field] = null;
	return corrections;
}
