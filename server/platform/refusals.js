import { InvalidInput } from "@local-part-time-job/domain";

/** A request that is understood and declined. `text` is `{ ko, en }`. */
class Refusal extends Error {
	constructor(code, { status, ko, en, field }) {
		super(code);
		Object.assign(this, { code, status, text: { ko, en }, field });
	}
}

/**
 * Turns `{ code: { status, ko, en, field? } }` into functions that make each refusal. An entry may
 * be a function of whatever its text needs. With `field`, forms show the text beside that field.
 */
export const defineRefusals = (table) =>
	Object.fromEntries(
		Object.entries(table).map(([code, entry]) => [
			code,
			(...details) => new Refusal(code, typeof entry === "function" ? entry(...details) : entry),
		]),
	);

// These are shorthands for the two commonest entries in a table of refusals.
export const conflict = (ko, en) => ({ status: 409, ko, en });
export const invalid = (field, ko, en) => ({ status: 422, field, ko, en });

export const commonRefusals = defineRefusals({
	unauthorized: { status: 401, ko: "다시 로그인해 주세요.", en: "Please sign in again." },
	role_required: (role) =>
		role === "owner"
			? {
					status: 403,
					ko: "사장님으로 전환하면 쓸 수 있어요.",
					en: "Switch to the owner role to do this.",
				}
			: {
					status: 403,
					ko: "구직자로 전환하면 쓸 수 있어요.",
					en: "Switch to the job seeker role to do this.",
				},
	not_found: {
		status: 404,
		ko: "삭제되었거나 볼 수 없는 항목이에요.",
		en: "This is gone, or is not yours to see.",
	},
	invalid_transition: {
		status: 409,
		ko: "지금 상태에서는 그렇게 바꿀 수 없어요.",
		en: "That change is not possible from the present status.",
	},
	self_dealing: {
		status: 409,
		ko: "내 글이나 나에게는 할 수 없어요.",
		en: "You cannot do this with yourself.",
	},
	too_large: { status: 413, ko: "보낸 내용이 너무 커요.", en: "That is too large." },
	malformed: {
		status: 422,
		ko: "보낸 내용을 읽을 수 없어요.",
		en: "The request could not be read.",
	},
	invalid_cursor: {
		status: 422,
		field: "cursor",
		ko: "목록을 처음부터 다시 불러와 주세요.",
		en: "That cursor is not from this list.",
	},
	rate_limited: {
		status: 429,
		ko: "요청이 너무 많아요. 잠시 후 다시 시도해 주세요.",
		en: "Too many tries. Please wait a while.",
	},
	internal: {
		status: 500,
		ko: "서버에 문제가 생겼어요. 다시 시도해 주세요.",
		en: "Something went wrong on the server. Please try again.",
	},
	unavailable: {
		status: 503,
		ko: "지금은 서비스를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.",
		en: "The server is unavailable. Please try again shortly.",
	},
});

/** The 404 refusal, in the form that Kysely's `executeTakeFirstOrThrow` takes. */
export const notFound = () => commonRefusals.not_found();

const INVALID = { ko: "입력한 내용을 확인해 주세요.", en: "Please check what you entered." };

/**
 * PostgreSQL's error classes 08, 53 and 57P0 mean a lost connection, a lack of disk or memory, and
 * a shutdown. Some of `pg`'s own errors have no code, so their messages are matched.
 */
const isDatabaseDown = ({ code, message }) =>
	/^(08|53|57P0|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/.test(code) ||
	/Connection terminated|not queryable|timeout exceeded when trying to connect/.test(message);

/** The `require_living_account` trigger raises this error code. */
const NAMES_DELETED_ACCOUNT = "AC410";

function asRefusal(error) {
	if (error instanceof Refusal) return error;
	if (error.code === NAMES_DELETED_ACCOUNT) return commonRefusals.not_found();
	if (error.statusCode === 413) return commonRefusals.too_large();
	if (error.statusCode === 404 || error.statusCode === 403) return commonRefusals.not_found();
	if (error.statusCode >= 400 && error.statusCode < 500) return commonRefusals.malformed();
	return isDatabaseDown(error) ? commonRefusals.unavailable() : commonRefusals.internal();
}

/**
 * Gives the status and the `error` body for anything that was thrown. It logs any error that is not
 * the caller's fault.
 */
export function describeFailure(error, language, log) {
	if (error instanceof InvalidInput) {
		return {
			status: 422,
			error: { code: "invalid", message: INVALID[language], fields: error.fields(language) },
		};
	}
	const { status, code, text, field } = asRefusal(error);
	if (status >= 500) log.error({ err: error }, code);
	const message = text[language];
	return { status, error: { code, message, ...(field && { fields: { [field]: message } }) } };
}

/** Gives English if an Accept-Language header names it before Korean, and otherwise Korean. */
export const languageOf = (header) =>
	typeof header === "string" && /\b(ko|en)\b/i.exec(header)?.[1].toLowerCase() === "en"
		? "en"
		: "ko";
