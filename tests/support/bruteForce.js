// These functions work out the searches' right answers the slow way, from the domain's rules alone.
import {
	distanceBetween,
	LOWEST_SHOWN_SCORE,
	RECOMMENDATION_COUNT,
	scoreMatch,
} from "@local-part-time-job/domain";

export const byNearest = (a, b) =>
	a.distanceM - b.distanceM || b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);

/** The rows in an area, in list order, each with its `distanceM`. */
export const rowsNear = (rows, area) =>
	rows
		.filter((row) => distanceBetween(area, row) <= area.radiusKm * 1000)
		.map((row) => ({ ...row, distanceM: distanceBetween(area, row) }))
		.sort(byNearest);

/** The ids of the seekers to recommend, in order. */
export const bestSeekerIds = (profiles, post, radiusKm) =>
	profiles
		.map((profile) => ({ profile, distanceM: distanceBetween(post, profile) }))
		.filter(
			({ profile, distanceM }) =>
				profile.visible && distanceM <= Math.min(radiusKm, profile.radiusKm) * 1000,
		)
		.map(({ profile, distanceM }) => ({
			id: profile.userId,
			distanceM,
			...scoreMatch(post, profile, distanceM),
		}))
		.filter(({ score }) => score >= LOWEST_SHOWN_SCORE)
		.sort((a, b) => b.score - a.score || a.distanceM - b.distanceM || (a.id < b.id ? -1 : 1))
		.slice(0, RECOMMENDATION_COUNT)
		.map(({ id }) => id);
