import { MAN } from "@local-part-time-job/domain";
import { changeApplication } from "../../features/applications/application.js";
import { changeBudget } from "../../features/hiring/budget.js";
import { saveCandidate } from "../../features/hiring/candidates.js";

const BUDGET = { monthlyBudget: 300 * MAN };
const HIRE = {
	status: "hired",
	reportNote: "샘플 안내: 10분 전에 뒷문으로 와서 점장을 찾아 주세요.",
};
const NOTES = ["샘플 메모: 주말 오전에 가능하대요.", "샘플 메모: 가게에서 걸어서 5분 거리예요."];

/** Gives the hiring tools something to show: budgets, a hire on each post, and saved candidates. */
export async function addHiring(ctx, ownerId, ownPosts, seekers) {
	for (const shopId of new Set(ownPosts.map((post) => post.shopId)))
		await changeBudget(ctx, ownerId, shopId, BUDGET);

	for (const post of ownPosts) {
		const first = seekers.find(({ application }) => application?.jobPostId === post.id);
		if (first) await changeApplication(ctx, ownerId, first.application.id, HIRE);
	}

	const strangers = seekers.filter(({ application }) => !application);
	for (const [index, note] of NOTES.entries())
		await saveCandidate(ctx, ownerId, strangers[index].id, { note });
}
