import {
	HOUR_MS,
	idParams,
	profileRecord,
	radiusField,
	talentQuery,
} from "@local-part-time-job/domain";
import { z } from "zod";
import { notFound } from "../../platform/refusals.js";
import { remindOfHealthCertificates } from "./healthReminder.js";
import { findOwnProfile, saveProfile } from "./profile.js";
import { recommendTalent } from "./recommendations.js";
import { searchTalent } from "./search.js";

export default async function talentRoutes(app, { ctx, timers }) {
	timers.every("remind of health certificates", HOUR_MS, remindOfHealthCertificates);

	app.get(
		"/me/profile",
		{ schema: { summary: "One's own talent profile, or 404 if there is none yet" } },
		async (request) => {
			const profile = await findOwnProfile(ctx, request.user.id);
			if (!profile) throw notFound();
			return profile;
		},
	);

	app.put(
		"/me/profile",
		{
			config: { role: "seeker" },
			schema: {
				summary: "Creates or changes one's talent profile",
				description:
					"The first call needs `categories`, `periods`, `availableDays`, `lat`, `lng` and `radiusKm`. The point is kept only to the nearest 0.005°.",
				body: profileRecord.change,
			},
		},
		(request) => saveProfile(ctx, request.user.id, request.body),
	);

	app.get(
		"/talent",
		{
			config: { role: "owner" },
			schema: {
				summary: "Visible profiles by distance from one's own shop",
				description:
					"Each has `seekerId`, `displayName`, `distanceM` and the profile's fields, with no home point or radius, and `healthCertificateValid` in place of the date.",
				querystring: talentQuery,
			},
		},
		(request) => searchTalent(ctx, request.user.id, request.query),
	);

	app.get(
		"/posts/:id/recommendations",
		{
			config: { role: "owner" },
			schema: {
				summary: "The 20 visible profiles that best match one's own post",
				description:
					"Each is as in `/talent`, with `score`, `scoreParts`, the `fit` checklist, and her `applicationStatus` and `offerStatus` for this post.",
				params: idParams,
				querystring: z.object({ radiusKm: radiusField() }),
			},
		},
		(request) => recommendTalent(ctx, request.user.id, request.params.id, request.query),
	);
}
