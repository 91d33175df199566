import { z } from "zod";
import { defineRecord, problem } from "./input/check.js";
import { id, optional, phoneNumber, requiredText, setOf } from "./input/fields.js";
import { NOTICE_TOPICS } from "./notices/index.js";

export const ROLES = ["seeker", "owner"];

export const loginId = z
	.string()
	.transform((typed) => typed.normalize("NFKC").trim().toLowerCase())
	.pipe(z.string().min(4).max(64))
	.refine(
		(login) =>
			/^[\p{L}\p{N}._@+-]*$/u.test(login) && !/\p{Default_Ignorable_Code_Point}/u.test(login),
		problem("글자, 숫자와 . _ - @ +만 쓸 수 있어요.", "Use only letters, digits and . _ - @ +"),
	);

const hasLength = (typed, least) => [...typed].length >= least && [...typed].length <= 128;
const isLongEnough = (typed) => hasLength(typed, 8);
const wrongLength = (field) =>
	problem("비밀번호는 8자에서 128자까지예요.", "A password has 8 to 128 characters.", field);

/**
 * A password that is being checked and not chosen. One that is too short is simply wrong, so it has
 * no minimum length.
 */
const password = z
	.string()
	.transform((typed) => typed.normalize("NFC"))
	.refine((typed) => hasLength(typed, 1), wrongLength());

const newPassword = password.refine(isLongEnough, wrongLength());

const deviceKey = id
	.optional()
	.describe(
		"A random UUID that the device keeps secret. Once it has signed in, others' wrong passwords cannot lock it out",
	);

export const signInSchema = z
	.object({ loginId, password, deviceKey, create: z.boolean().default(false) })
	.refine((given) => !given.create || isLongEnough(given.password), wrongLength("password"));

/** Crockford's base 32, which leaves out the letters that are mistaken for digits. */
export const RECOVERY_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const RECOVERY_CODE_LENGTH = 20;

/**
 * A recovery code is copied from paper, so it is accepted in any case and grouping, and with O
 * typed for 0, or I or L for 1.
 */
const recoveryCode = z
	.string()
	.transform((typed) =>
		typed
			.normalize("NFKC")
			.toUpperCase()
			.replace(/[\s\p{Pd}]/gu, "")
			.replaceAll("O", "0")
			.replace(/[IL]/g, "1"),
	)
	.refine(
		(code) =>
			code.length === RECOVERY_CODE_LENGTH &&
			[...code].every((sign) => RECOVERY_ALPHABET.includes(sign)),
		problem(
			`복구 코드는 영문과 숫자 ${RECOVERY_CODE_LENGTH}자예요.`,
			`A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.`,
		),
	);

export const recoverySchema = z.object({ loginId, recoveryCode, newPassword, deviceKey });

export const passwordChangeSchema = z.object({ password, newPassword });

export const passwordProofSchema = z.object({ password });

/** A form's version of `schema`, in which the password in `field` is typed twice. */
const repeating = (schema, field) =>
	schema
		.extend({ repeat: z.string() })
		.refine(
			(values) => values.repeat.normalize("NFC") === values[field],
			problem("비밀번호가 서로 달라요.", "The two passwords differ.", "repeat"),
		);

export const CONSENTS = ["age", "terms", "privacy"];

export const signUpForm = repeating(
	signInSchema.extend({
		consents: z
			.array(z.enum(CONSENTS))
			.refine(
				(given) => CONSENTS.every((consent) => given.includes(consent)),
				problem("모두 동의해야 가입할 수 있어요.", "All three are needed to create an account."),
			),
	}),
	"password",
);

export const recoveryForm = repeating(recoverySchema, "newPassword");

export const passwordChangeForm = repeating(passwordChangeSchema, "newPassword");

export const DISPLAY_NAME_MAX = 30;

export const accountRecord = defineRecord({
	displayName: requiredText(DISPLAY_NAME_MAX),
	phone: optional(phoneNumber),
	activeRole: z.enum(ROLES),
	mutedTopics: setOf(z.enum(NOTICE_TOPICS)).default([]),
});
