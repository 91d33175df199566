import { gatherOwnData } from "./gather.js";

export default async function downloadRoutes(app, { ctx }) {
	app.get(
		"/me/data",
		{
			cost: "heavy",
			schema: {
				summary: "One's own data, as a list for each kind of record",
				description: "Of other people it holds only what the app already shows the user.",
			},
		},
		({ user }) => gatherOwnData(ctx, user.id),
	);
}
