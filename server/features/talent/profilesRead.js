import { allowsEach, QUOTAS } from "../../platform/quotas.js";
import { defineRefusals } from "../../platform/refusals.js";

const { most } = QUOTAS.profilesRead;

const refusals = defineRefusals({
	too_many_profiles: {
		status: 429,
		ko: `프로필은 하루에 ${most}명까지 볼 수 있어요. 내일 다시 찾아 주세요.`,
		en: `You can see ${most} profiles a day. Please search again tomorrow.`,
	},
});

/**
 * Gives a page of seekers, or refuses if the owner has seen so many different ones today that the
 * profiles are probably being copied.
 */
export async function withinProfilesRead(ctx, ownerId, page) {
	const seekerIds = page.items.map(({ seekerId }) => seekerId);
	if (await allowsEach(ctx, "profilesRead", ownerId, seekerIds)) return page;
	throw refusals.too_many_profiles();
}
