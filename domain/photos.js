import { z } from "zod";
import { DAY_MS } from "./time.js";

const PHOTO_PURPOSES = ["shop", "premises", "resume", "proof", "chat"];
export const PHOTO_MAX_SIDE = 1280;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
/**
 * An unused photo is kept this long, so that the user can finish the form that it was picked for.
 */
export const UNUSED_PHOTO_KEPT_MS = DAY_MS;

export const photoUploadSchema = z.object({ purpose: z.enum(PHOTO_PURPOSES) });

/** Accepts only a path of the form that `POST /photos` answers with. */
export const photoUrl = z
	.string()
	.regex(/^\/api\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
