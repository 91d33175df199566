export const SCORE_WEIGHTS = { category: 40, period: 25, distance: 20, days: 15 };
export const LOWEST_SHOWN_SCORE = 40;
export const RECOMMENDATION_COUNT = 20;

/** How well a profile suits a post `distanceM` away: the unrounded `score` and its `parts`. */
export function scoreMatch(post, profile, distanceM) {
	const parts = {
		category: profile.categories.includes(post.category) ? SCORE_WEIGHTS.category : 0,
		period: profile.periods.includes(post.period) ? SCORE_WEIGHTS.period : 0,
		distance: SCORE_WEIGHTS.distance * Math.max(0, 1 - distanceM / (profile.radiusKm * 1000)),
		days: post.weekdays.some((day) => profile.availableDays.includes(day)) ? SCORE_WEIGHTS.days : 0,
	};
	return { score: parts.category + parts.period + parts.days + parts.distance, parts };
}
