import { z } from "zod";

export const PHOTO_PURPOSES = ["shop", "premises", "resume"];
export const PHOTO_MAX_SIDE = 1280;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;

export const photoUploadSchema = z.object({ purpose: z.enum(PHOTO_PURPOSES) });

/** A path that `POST /photos` gave. */
export const photoUrl = z
	.string()
	.regex(/^\/api\/photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
