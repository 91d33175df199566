import multipart from "@fastify/multipart";
import { check, idParams, PHOTO_MAX_BYTES, photoUploadSchema } from "@local-part-time-job/domain";
import { creatingFrom } from "../../platform/idempotency.js";
import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals } from "../../platform/refusals.js";
import { bearerToken, identify } from "../../platform/sessions.js";
import { assertEntitled, findPhoto, storePhoto } from "./photos.js";
import { reencode } from "./reencode.js";
import { refusals } from "./refusals.js";

const LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 4, fieldSize: 100 };

async function readUpload(request) {
	const upload = { bytes: Buffer.alloc(0) };
	try {
		for await (const part of request.parts()) {
			const value = part.file ? await part.toBuffer() : part.value;
			if (part.fieldname === "purpose") upload.purpose = value;
			if (part.fieldname === "photo" && part.file) upload.bytes = value;
		}
	} catch (error) {
		// The parser's own errors, for a body that is cut short or is no form, carry no status.
		throw error.code === "FST_REQ_FILE_TOO_LARGE"
			? refusals.photo_too_large()
			: commonRefusals.malformed();
	}
	return { ...check(photoUploadSchema, upload), bytes: upload.bytes };
}

export default async function photoRoutes(app, { ctx }) {
	await app.register(multipart, { limits: LIMITS });

	app.post(
		"/photos",
		{
			cost: "upload",
			schema: {
				summary: "Upload a photo",
				description:
					"Multipart: `purpose` (shop, premises or resume), then `photo`, a JPEG, PNG or WebP of at most 5 MB. Answers `{url}`, a path from the server's root. A photo that no record holds is deleted after a day.",
				consumes: ["multipart/form-data"],
			},
		},
		creatingFrom(
			ctx,
			async (request) => {
				await spendQuota(ctx, "uploads", request.user.id);
				const { purpose, bytes } = await readUpload(request);
				return { ownerId: request.user.id, purpose, jpeg: await reencode(bytes) };
			},
			async (ctx, photo) => ({ url: await storePhoto(ctx, photo) }),
		),
	);

	app.get(
		"/photos/:id",
		{
			cost: "read",
			config: { public: true },
			schema: {
				summary: "A photo, as a JPEG",
				description:
					"A resume's photo needs the bearer token of its seeker, or of an owner to whom she applied with it.",
				params: idParams,
			},
		},
		async (request, reply) => {
			const photo = await findPhoto(ctx, request.params.id);
			const isPrivate = photo.purpose === "resume";
			if (isPrivate) {
				const viewer = await identify(ctx, bearerToken(request.headers.authorization), request.ip);
				await assertEntitled(ctx, viewer.id, photo);
			}
			return reply
				.type("image/jpeg")
				.header("cache-control", isPrivate ? "no-store" : "public, max-age=604800, immutable")
				.header("cross-origin-resource-policy", "cross-origin")
				.send(photo.jpeg);
		},
	);
}
