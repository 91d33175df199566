import { profileRecord, talentQuery } from "@local-part-time-job/domain";
import { ifUnchanged, tagged } from "../../platform/conditional.js";
import { notFound } from "../../platform/refusals.js";
import { findOwnProfile, saveProfile } from "./profile.js";
import { withinProfilesRead } from "./profilesRead.js";
import { searchTalent } from "./search.js";

async function ownProfile(ctx, { user }) {
	const profile = await findOwnProfile(ctx, user.id);
	if (!profile) throw notFound();
	return profile;
}

export default async function talentRoutes(app, { ctx }) {
	app.get(
		"/me/profile",
		{ cost: "read", schema: { summary: "One's own talent profile, or 404 if there is none yet" } },
		tagged(profileRecord, (request) => ownProfile(ctx, request)),
	);

	app.put(
		"/me/profile",
		{
			cost: "write",
			config: { role: "seeker" },
			schema: {
				summary: "Creates or changes one's talent profile",
				description:
					"The first call needs `categories`, `periods`, `availableDays`, `lat`, `lng` and `radiusKm`. The point is kept only to the nearest 0.005°.",
				body: profileRecord.change,
			},
		},
		ifUnchanged(ctx, profileRecord, ownProfile, (ctx, { user, body }) =>
			saveProfile(ctx, user.id, body),
		),
	);

	app.get(
		"/talent",
		{
			cost: "search",
			config: { role: "owner" },
			schema: {
				summary: "Visible profiles by distance from one's own shop",
				description:
					"Each has `seekerId`, `displayName`, `distanceM` and the profile's fields, with no home point or radius, and `healthCertificateValid` in place of the date.",
				querystring: talentQuery,
			},
		},
		async ({ user, query }) =>
			withinProfilesRead(ctx, user.id, await searchTalent(ctx, user.id, query)),
	);
}
