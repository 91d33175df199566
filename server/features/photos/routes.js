import multipart from "@fastify/multipart";
import { check, idParams, PHOTO_MAX_BYTES, photoUploadSchema } from "@local-part-time-job/domain";
import { creatingFrom } from "../../platform/idempotency.js";
import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals } from "../../platform/refusals.js";
import { storePhoto } from "./photos.js";
import { reencode } from "./reencode.js";
import { refusals } from "./refusals.js";
import { openPhoto } from "./uses.js";

const LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 4, fieldSize: 100 };

async function readUpload(request) {
	// If the sender disconnected while the upload was queued, the form would never finish arriving.
	if (request.raw.destroyed) throw commonRefusals.malformed();
	const upload = { bytes: Buffer.alloc(0) };
	try {
		for await (const part of request.parts()) {
			const value = part.file ? await part.toBuffer() : part.value;
			if (part.fieldname === "purpose") upload.purpose = value;
			if (part.fieldname === "photo" && part.file) upload.bytes = value;
		}
	} catch (error) {
		// The parser's errors for a truncated or malformed form carry no HTTP status, so they are
		// replaced.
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
				description: `Multipart: \`purpose\` (${photoUploadSchema.shape.purpose.options.join(", ")}), then \`photo\`, a JPEG, PNG or WebP of at most 5 MB. Answers \`{url}\`, a path from the server's root. A photo that no record holds is deleted after a day.`,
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
			ctx.limits.inStoringTurn,
		),
	);

	app.get(
		"/photos/:id",
		{
			cost: "read",
			config: { guests: true },
			schema: {
				summary: "A photo, as a JPEG",
				description:
					"Anyone may open a photo that a shop or listing holds now. Any other needs the bearer token of its uploader, or of someone to whom it was sent.",
				params: idParams,
			},
		},
		async ({ params, user, headers }, reply) => {
			const { mayBeKept, read } = await openPhoto(ctx, params.id, user?.id);
			// A client must check its cached copy on each use, so that a photo which was taken down stops
			// showing.
			const etag = `"${params.id}"`;
			reply.headers({
				etag,
				"cache-control": mayBeKept ? "private, no-cache" : "no-store",
				"cross-origin-resource-policy": "cross-origin",
			});
			if (headers["if-none-match"] === etag) return reply.code(304).send();
			const jpeg = await read();
			return reply.type("image/jpeg").send(jpeg);
		},
	);
}
