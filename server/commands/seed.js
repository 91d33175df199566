import { latitude, longitude, tryCheck } from "@local-part-time-job/domain";
import { transact } from "../platform/context.js";
import { holdsAccounts } from "../platform/database/tables.js";
import { OperatorError } from "../platform/operatorError.js";
import { withContext } from "./control.js";
import { SAMPLE_LOGINS } from "./sample/accounts.js";
import { addSampleData } from "./sample/index.js";
import { readPoints } from "./sample/pointsFile.js";

function readNear(text) {
	const [first, second, ...extra] = text.trim().split(/\s*,\s*|\s+/);
	const [lat, lng] = [tryCheck(latitude, first), tryCheck(longitude, second)];
	if (lat.error || lng.error || extra.length > 0)
		throw new OperatorError("--near takes a latitude and a longitude, as in 37.5563,126.9236.");
	return { lat: lat.value, lng: lng.value };
}

/** Gives a command the options that `seed` takes. */
export const withSeedOptions = (command) =>
	command
		.option("--near <lat,lng>", "the centre of the sample data (default: 강남역)", readNear)
		.option("--points <file>", "a CSV with lat and lng columns: one shop and one post at each row");

/** Fills an empty database with sample data. If any part fails, nothing is stored. */
export async function seed(settings, { near, points: file }) {
	const points = file === undefined ? undefined : readPoints(file);
	const made = await withContext({ ...settings, rateLimits: false }, { create: true }, (ctx) =>
		transact(ctx, async (ctx) => {
			if (await holdsAccounts(ctx.db))
				throw new OperatorError("The database holds accounts. Sample data needs an empty one.");
			return addSampleData(ctx, { near, points });
		}),
	);
	console.log(`Added sample data. Shops: ${made.shops}. Open posts: ${made.posts}.`);
}

export const addSeedCommand = (program, settings) =>
	withSeedOptions(program.command("seed"))
		.description("fill an empty database with sample data, whose logins have a public password")
		.action(async (options) => {
			await seed(settings(), options);
			console.log(SAMPLE_LOGINS);
		});
