// These are the previews that a messenger shows for a shared link. They say no more than a guest
// could read. They are always in Korean, because the messenger's server fetches them and the
// reader's language is unknown.
import { groupDigits } from "@local-part-time-job/domain";
import { listShopPosts, viewPost } from "../posts/readPosts.js";
import { viewShop } from "../posts/readShops.js";

const PAY_WORDS = { hourly: "시급", daily: "일급", monthly: "월급" };
const WEEK = { 1: "월", 2: "화", 3: "수", 4: "목", 5: "금", 6: "토", 7: "일" };

const payOf = ({ payType, payAmount, hourlyWage }) =>
	`${PAY_WORDS[payType]} ${groupDigits(payType === "hourly" ? hourlyWage : payAmount)}원`;

function daysOf({ period, startDate, endDate, weekdays }) {
	const days = weekdays.map((day) => day || 7).sort();
	const names = days.length === 7 ? "매일" : days.map((day) => WEEK[day]).join("·");
	if (period !== "same_day" && startDate !== endDate) return names;
	const [, month, day] = startDate.split("-").map(Number);
	return `${month}월 ${day}일 (${names})`;
}

async function previewPost(ctx, id) {
	const post = await viewPost(ctx, null, id);
	const hours = `${daysOf(post)} ${post.startTime}~${post.endTime}`;
	return {
		title: post.title,
		description: [payOf(post), hours, post.shopName].join(" · "),
		image: post.shop.photoUrls[0],
	};
}

async function previewShop(ctx, id) {
	const shop = await viewShop(ctx, null, id);
	const { items: posts } = await listShopPosts(ctx, null, id, { limit: 3 });
	const offers = posts.map((post) => `${post.title} (${payOf(post)})`).join(" · ");
	return {
		title: shop.name,
		description: offers || shop.intro || shop.addressText,
		image: shop.photoUrls[0],
	};
}

export default { "/jobs/:id": previewPost, "/shops/:id": previewShop };
