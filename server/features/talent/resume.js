import { MAX_RESUMES, resumeRecord } from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { countOwned, lockAccount } from "../../platform/owned.js";
import { newestFirst } from "../../platform/paging.js";
import { defineRefusals, notFound } from "../../platform/refusals.js";
import { assertOwnPhotos } from "../photos/ownership.js";

const refusals = defineRefusals({
	too_many_resumes: {
		status: 409,
		ko: `이력서는 ${MAX_RESUMES}개까지 만들 수 있어요. 안 쓰는 이력서를 삭제해 주세요.`,
		en: `You can keep ${MAX_RESUMES} resumes. Delete one that you no longer use.`,
	},
});

const resumesOf = (ctx, userId) =>
	ctx.db.selectFrom("resumes").selectAll().where("userId", "=", userId);

export const listResumes = (ctx, userId, page) =>
	newestFirst(resumesOf(ctx, userId), page, { time: "updatedAt", key: "id" });

export const ownResume = (ctx, userId, id) =>
	resumesOf(ctx, userId).where("id", "=", id).executeTakeFirstOrThrow(notFound);

async function toRow(ctx, ownerId, resume) {
	const urls = resume.photoUrl ? [resume.photoUrl] : [];
	await assertOwnPhotos(ctx, { ownerId, purpose: "resume", urls, field: "photoUrl" });
	return { ...resume, experiences: JSON.stringify(resume.experiences), updatedAt: ctx.clock.now() };
}

export const createResume = (ctx, userId, resume) =>
	transact(ctx, async (ctx) => {
		if ((await countOwned(ctx, "resumes", userId, "userId")) >= MAX_RESUMES)
			throw refusals.too_many_resumes();
		return ctx.db
			.insertInto("resumes")
			.values({ ...(await toRow(ctx, userId, resume)), userId })
			.returningAll()
			.executeTakeFirstOrThrow();
	});

export const changeResume = (ctx, userId, id, changes) =>
	transact(ctx, async (ctx) => {
		await lockAccount(ctx, userId);
		const resume = resumeRecord.merge(await ownResume(ctx, userId, id), changes);
		return ctx.db
			.updateTable("resumes")
			.set(await toRow(ctx, userId, resume))
			.where("id", "=", id)
			.returningAll()
			.executeTakeFirstOrThrow(notFound);
	});

export const deleteResume = (ctx, userId, id) =>
	ctx.db
		.deleteFrom("resumes")
		.where("id", "=", id)
		.where("userId", "=", userId)
		.returning("id")
		.executeTakeFirstOrThrow(notFound);
