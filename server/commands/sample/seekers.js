import { randomUUID } from "node:crypto";
import {
	addDays,
	koreanDate,
	CATALOGUE,
	CATEGORIES,
	check,
	PERIODS,
	resumeRecord,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import { applyToPost } from "../../features/applications/application.js";
import { proposeAppointment } from "../../features/appointments/appointments.js";
import { sendMessage } from "../../features/chat/messages.js";
import { openThread } from "../../features/chat/opening.js";
import { viewPost } from "../../features/posts/readPosts.js";
import { savePost } from "../../features/saved/posts.js";
import { saveSearch } from "../../features/saved/searches.js";
import { saveProfile } from "../../features/talent/profile.js";
import { createResume } from "../../features/talent/resume.js";
import { addBystander, addLogin } from "./accounts.js";
import { placeOnSpiral } from "./places.js";

const NAMES =
	"이서준 박지우 최하은 정도윤 강수아 조민재 윤예린 장시우 임다온 한지호 오유나 서건우 신채원 권태윤";

const ROLES = {
	restaurant: "식당 보조",
	kitchen_chef: "조리장",
	cook: "조리",
	hall: "홀 서빙",
	cafe: "바리스타",
	delivery: "배달",
	other: "매장 보조",
};

/**
 * Gives a seeker a visible profile and a resume. The first category is the one that the seeker has
 * worked in.
 */
async function equip(ctx, id, { categories, months, place }) {
	const [category] = categories;
	const { specialties, skills } = CATALOGUE[category];
	await saveProfile(ctx, id, {
		...place,
		categories,
		periods: PERIODS,
		availableDays: WEEKDAYS,
		radiusKm: 3,
		visible: true,
		desiredPay: 12_000 + 500 * Math.floor(months / 12),
		intro: `${ROLES[category]} 경력이 ${months}개월 있어요. 시간 약속을 잘 지켜요.`,
		specialties: specialties.slice(0, 2),
		skills: skills.slice(0, 3),
		experienceMonths: { [category]: months },
	});
	const resume = check(resumeRecord.create, {
		title: `샘플 ${ROLES[category]} 이력서`,
		categories,
		experiences: [{ shop: "샘플 옛 가게", role: ROLES[category], months, category }],
		skills: skills.slice(0, 3),
	});
	return { id, categories, resumeId: (await createResume(ctx, id, resume)).id };
}

const apply = (ctx, { id, resumeId }, post) =>
	applyToPost(ctx, id, post.id, { resumeId, confirmsAdult: true, note: "바로 일할 수 있어요." });

async function addChat(ctx, { id, ownerId, seekerId }) {
	const thread = await openThread(ctx, ownerId, { contextType: "application", contextId: id });
	for (const [senderId, body] of [
		[ownerId, "안녕하세요, 지원해 주셔서 고마워요. 내일 잠깐 들르실 수 있나요?"],
		[seekerId, "네, 오후 3시쯤 괜찮을까요?"],
		[ownerId, "좋아요. 보건증이 있으면 가져와 주세요."],
	])
		await sendMessage(ctx, senderId, { threadId: thread.id, clientId: randomUUID(), body });
	const date = addDays(koreanDate(ctx.clock.now()), 1);
	await proposeAppointment(ctx, ownerId, thread.id, {
		kind: "interview",
		date,
		time: "15:00",
		place: "가게 카운터 (샘플)",
	});
}

/**
 * Adds seekers of every trade around `near`, who view the `ownPosts` of their trades. Some of them
 * apply, and sample-seeker also chats. It gives every seeker but sample-seeker, each with an
 * `application` if that seeker made one.
 */
export async function addSeekers(ctx, near, ownPosts) {
	const lasting = ownPosts.filter(({ period }) => period === "long");
	const others = [];
	for (const [index, name] of NAMES.split(" ").entries()) {
		const trades = [index, index + 3].map((step) => CATEGORIES[step % CATEGORIES.length]);
		const seeker = await equip(ctx, await addBystander(ctx, "seeker", name), {
			categories: trades,
			months: 3 + ((index * 11) % 40),
			place: placeOnSpiral(near, index, 110),
		});
		for (const { id, category } of ownPosts)
			if (trades.includes(category)) await viewPost(ctx, seeker.id, id);
		const post = lasting.find(({ category }) => category === trades[0]);
		others.push({ ...seeker, application: post && (await apply(ctx, seeker, post)) });
	}
	const seeker = await equip(ctx, await addLogin(ctx, "seeker", "김하늘"), {
		categories: ["cafe", "hall"],
		months: 14,
		place: near,
	});
	await viewPost(ctx, seeker.id, lasting[0].id);
	await savePost(ctx, seeker.id, lasting.at(-1).id);
	await saveSearch(ctx, seeker.id, { ...near, radiusKm: 3, q: "샘플", category: ["cafe"] });
	await addChat(ctx, await apply(ctx, seeker, lasting[0]));
	return others;
}
