import { z } from "zod";
import { defineRecord, problem } from "./input/check.js";
import { optional, phoneNumber, requiredText, setOf } from "./input/fields.js";
import { NOTICE_TOPICS } from "./notices.js";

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

export const password = z
	.string()
	.transform((typed) => typed.normalize("NFC"))
	.refine(
		(typed) => [...typed].length >= 8 && [...typed].length <= 128,
		problem("비밀번호는 8자에서 128자까지예요.", "A password has 8 to 128 characters."),
	);

export const signInSchema = z.object({ loginId, password, create: z.boolean().default(false) });

export const accountRecord = defineRecord({
	displayName: requiredText(30),
	phone: optional(phoneNumber),
	activeRole: z.enum(ROLES),
	mutedTopics: setOf(z.enum(NOTICE_TOPICS)).default([]),
});
