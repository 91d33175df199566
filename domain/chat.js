import { z } from "zod";
import { id, requiredText, wholeNumber } from "./input/fields.js";
import { pageQuery } from "./input/paging.js";

export const MAX_MESSAGE_LENGTH = 1000;

/** A message's place in its thread. The bound is PostgreSQL's `int`. */
const seq = wholeNumber(0, 2 ** 31 - 1);

export const messageBody = requiredText(MAX_MESSAGE_LENGTH);

export const threadContextSchema = z.object({
	contextType: z.enum(["job", "application", "offer", "premises"]),
	contextId: id,
});

export const messagesQuery = pageQuery.extend({
	afterSeq: seq.optional(),
	beforeSeq: seq.optional(),
});

export const joinSchema = z.object({ threadId: id });

export const sendSchema = joinSchema.extend({ body: messageBody, clientId: id });

export const readSchema = joinSchema.extend({ seq });
