// This file finds wording that Korean law bars from a post unless there is good reason. What it
// finds is only a hint to the owner, and never a refusal, because no pattern can tell a lawful
// exception from a breach.

const SEX = "(?:여성|남성|여자|남자|여학생|남학생|주부)";
const WANTED = String.raw`\s*(?:분|직원|알바|사원)?들?\s*[을를]?\s*(?:만|우대|선호|환영|모집|구함|구해|구합|한정|사절|불가)`;
const TURNED_AWAY = String.raw`\s*분?들?\s*[은는이가]?\s*(?:(?:채용|지원|모집|근무)\s*[이은]?\s*(?:불가|금지|하지\s*않|안\s*[하합해돼됩]|어렵|어려)|(?:뽑|받)지\s*않|안\s*(?:뽑|받)|제외|사절|불가)`;
const AGE = String.raw`(?<!\d)[2-7]\d\s*(?:세|살)`;
const SEX_EN = "(?:wom[ae]n|m[ae]n|females?|males?|girls?|guys?|ladies)";

const FACILITY = String.raw`\s*(?:전용|용)?\s*(?:휴게|탈의|화장실|샤워|기숙사|숙소|락커|라커|사물함)`;

/** Naming both sexes together shuts nobody out. */
const BOTH_SEXES =
	/남(?:자|성|직원|학생)?\s*(?:[,·/]|및|또는)?\s*여(?:자|성|직원|학생)|여(?:자|성|직원|학생)\s*(?:[,·/]|및|또는)?\s*남(?:자|성|직원|학생)/g;

const PATTERNS = {
	sex: [
		SEX + WANTED,
		String.raw`(?:${SEX}|임[산신]부|기혼자?)${TURNED_AWAY}`,
		String.raw`[(\[]\s*(?:[남여][자성]?)\s*(?:\d\s*명?\s*)?[)\]]`,
		String.raw`(?:[여남]직원|여종업원|[여남]알바)(?!${FACILITY})|아가씨|웨이트리스|이모님|주방\s*이모|군필|병역\s*필|미혼`,
		String.raw`\b${SEX_EN}\s+(?:only|preferred|wanted|staff)\b`,
		String.raw`\b(?:only|no)\s+${SEX_EN}\b|\b(?:waitress(?:es)?|unmarried)\b`,
	],
	age: [
		String.raw`${AGE}\s*(?:이하|미만|이상|까지)|(?<!\d)\d\d\s*세?\s*[~-]\s*${AGE}`,
		String.raw`(?<!\d)[2-6]0\s*대(?:\s*(?:초반|중반|후반|이상|이하|미만))?(?:${WANTED}|${TURNED_AWAY})`,
		String.raw`\d\d\s*년생\s*(?:이후|이전|부터|까지|이상|이하)|젊은\s*(?:분|사람|직원|친구)`,
		String.raw`\b(?:under|over|aged?)\s+[2-7]\d(?:\s*(?:-|to)\s*\d\d|\s+years|\s+only|(?=[.,](?!\d)|$))`,
		String.raw`\byoung\s+(?:staff|people|person|and)\b|\bin your [2-6]0s\b`,
	],
	looks: [
		String.raw`용모|외모|훈남|훈녀|날씬|잘생긴|예쁜\s*(?:분|사람|직원)|몸무게|체중|(?:키|신장)\s*1\d\d`,
		String.raw`\b(?:good[- ]looking|handsome|slim|attractive\s+(?:staff|appearance|person))\b|\b1[5-9]\d\s*cm\b`,
	],
};

const FINDERS = Object.entries(PATTERNS).map(([ground, patterns]) => [
	ground,
	new RegExp(`(${patterns.join("|")})([^.,\\n]{0,8}?(?:무관|상관\\s*없|안\\s*봐))?`, "gim"),
]);

/**
 * Finds the phrases in a text that select people by "sex", "age" or "looks", each as
 * `{ ground, phrase }`.
 */
export function findUnfairWording(text) {
	const plain = text.normalize("NFKC").replace(BOTH_SEXES, "남녀");
	return FINDERS.flatMap(([ground, finder]) => {
		// A phrase such as "외모 무관" says that the trait does not matter, so it is not reported.
		const meant = [...plain.matchAll(finder)].filter(([, , waived]) => !waived);
		return [...new Set(meant.map(([, phrase]) => phrase))].map((phrase) => ({ ground, phrase }));
	});
}
