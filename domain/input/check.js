import { z } from "zod";
import { groupDigits } from "./money.js";

export const LANGUAGES = ["ko", "en"];

/** Input that a schema refused. `problems` maps each field's path to `{ ko, en }`. */
export class InvalidInput extends Error {
	constructor(problems) {
		super(`Invalid ${Object.keys(problems).join(", ")}`);
		this.problems = problems;
	}

	/** Gives each field's message in one language. */
	fields(language) {
		return Object.fromEntries(
			Object.entries(this.problems).map(([field, text]) => [field, text[language]]),
		);
	}
}

/** Builds the options of a zod refinement or issue whose message is given in both languages. */
export const problem = (ko, en, field) => ({
	code: "custom",
	params: { ko, en },
	...(field && { path: [field] }),
});

const REQUIRED = { ko: "꼭 입력해 주세요.", en: "This is required." };

const NOT_CHOSEN = { ...REQUIRED, ko: "하나를 골라 주세요." };

function explain(issue) {
	if (issue.code === "custom") return issue.params;
	if (issue.input === undefined || issue.input === null || issue.input === "")
		return issue.code === "invalid_value" ? NOT_CHOSEN : REQUIRED;
	const bound = groupDigits(issue.minimum ?? issue.maximum);
	switch (`${issue.code} ${issue.origin ?? issue.expected ?? ""}`.trim()) {
		case "too_small array":
			return { ko: `${bound}개 이상 골라 주세요.`, en: `Choose at least ${bound}.` };
		case "too_big array":
			return { ko: `${bound}개까지 넣을 수 있어요.`, en: `At most ${bound} are allowed.` };
		case "too_small string":
			return { ko: `${bound}자 이상 입력해 주세요.`, en: `Use at least ${bound} characters.` };
		case "too_big string":
			return { ko: `${bound}자까지 쓸 수 있어요.`, en: `Use at most ${bound} characters.` };
		case "too_small number":
		case "too_small int":
			return issue.inclusive
				? { ko: `${bound} 이상이어야 해요.`, en: `Must be ${bound} or more.` }
				: { ko: `${bound}보다 커야 해요.`, en: `Must be more than ${bound}.` };
		case "too_big number":
		case "too_big int":
			return { ko: `${bound} 이하여야 해요.`, en: `Must be ${bound} or less.` };
		case "invalid_type int":
			return { ko: "소수점 없이 입력해 주세요.", en: "Enter a whole number." };
		case "invalid_type number":
			return { ko: "숫자로 입력해 주세요.", en: "Enter a number." };
		case "invalid_value": {
			const choices = issue.values.join(", ");
			return { ko: `다음 중에서 골라 주세요: ${choices}`, en: `Choose one of: ${choices}` };
		}
		default:
			return { ko: "형식이 올바르지 않아요.", en: "This is not in the right form." };
	}
}

/**
 * An error in one value of a plain list is reported on the list, as "categories". In a list of
 * objects it is reported on the field, as "experiences.0.months".
 */
const fieldAt = (path) => path.join(".").replace(/\.\d+$/, "") || "body";

/** Gives `{ value }` if the input passes the schema, and otherwise `{ error }`, an InvalidInput. */
export function tryCheck(schema, input) {
	const result = schema.safeParse(input, { reportInput: true });
	if (result.success) return { value: result.data };
	const problems = {};
	for (const issue of result.error.issues) problems[fieldAt(issue.path)] ??= explain(issue);
	return { error: new InvalidInput(problems) };
}

/** Gives the cleaned value, or throws InvalidInput if the input fails the schema. */
export function check(schema, input) {
	const { value, error } = tryCheck(schema, input);
	if (error) throw error;
	return value;
}

/** The same fields, each of which may be left out. None of them fills in a default. */
export const optionalFields = (fields) =>
	Object.fromEntries(
		Object.entries(fields).map(([name, field]) => [
			name,
			(field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
		]),
	);

/**
 * Builds the schemas of one kind of record, from its fields and a `rule` that checks them together.
 * - `create` fills in defaults and applies the rule.
 * - `change` takes any subset of the fields and fills nothing in.
 * - `merge(stored, changes)` gives the whole changed record, or throws InvalidInput.
 */
export function defineRecord(fields, rule = () => {}) {
	const create = z.object(fields).superRefine(rule);
	return {
		fields,
		create,
		change: z.object(optionalFields(fields)),
		merge: (stored, changes) => check(create, { ...stored, ...changes }),
	};
}
