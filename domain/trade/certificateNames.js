import { CERTIFICATES } from "./catalogue.js";

const cookOf = (ko, en) =>
	new RegExp(`${ko}(조리|요리|기능사|자격증|$)|${en}(food|cuisine)?(cook|$)|cook${en}`);

/**
 * These patterns match how people write each certificate, once spaces and punctuation are removed.
 * The first one that matches is taken.
 */
const SPELLINGS = {
	master_confectioner: /제과기능장|master(craftsman)?confectioner/,
	master_cook: /조리기능장|master(craftsman)?cook/,
	cooking_industrial_engineer: /(조리|[한양중일]식|복어)산업기사|industrialengineercook/,
	cook_licence: /조리사?면허|cooks?licen[cs]e/,
	korean_cook: cookOf("한식", "korean"),
	western_cook: cookOf("양식", "western"),
	chinese_cook: cookOf("중식", "chinese"),
	japanese_cook: cookOf("일식", "japanese"),
	pufferfish_cook: cookOf("복어", "pufferfish"),
	bartender: /조주(기능사|사|자격증)|바텐더자격증|bartender/,
	barista_private: /바리스타|barista/,
	confectioner: /제과(제빵)?(기능사|사|자격증)|confectioner/,
	baker: /제빵(기능사|사|자격증)|baker(?!y)/,
	rice_cake_maker: /떡(제조|기능사)|ricecakemaker/,
};

/** Someone who is still studying, or has passed only the written test, does not hold it yet. */
const NOT_YET_HELD =
	/준비|예정|공부|취득중|필기(?!.*실기)|없음|만료(?!일)|expired|studying|preparing|inprogress/;

/**
 * Lower-cases a certificate's name and removes its spaces and punctuation. It gives "" if the words
 * say that the seeker does not hold it.
 */
function heldName(typed) {
	const plain = typed
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[^\p{L}\p{N}]/gu, "");
	return NOT_YET_HELD.test(plain) ? "" : plain;
}

/** The catalogue's id for a certificate that is given by its id or in a seeker's words, or null. */
export function recogniseCertificate(typed) {
	if (CERTIFICATES.includes(typed)) return typed;
	const plain = heldName(typed);
	return Object.keys(SPELLINGS).find((id) => SPELLINGS[id].test(plain)) ?? null;
}

/** Whether a seeker's words name the health certificate, which is not in the catalogue. */
export const namesHealthCertificate = (typed) =>
	/보건증|건강진단결과서|health(certificate|card)/.test(heldName(typed));
