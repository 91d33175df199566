import {
	check,
	clausesOf,
	contractFacts,
	contractSchema,
	isAgencyRider,
	koreanDate,
	mayRestOn,
	SHOP_ANSWERS,
	signedText,
	underpaymentIn,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { lockOwnHire } from "../hires/hire.js";
import { assertRosterFitsMinor, latestAnswers } from "../hires/minors.js";
import { readHire } from "../hires/reading.js";
import { notify } from "../notices/notify.js";
import { sizesOf } from "../shops/sizes.js";
import { basisOf, sha256 } from "./basis.js";
import { ownContract, presentContract } from "./reading.js";
import { refusals } from "./refusals.js";

const BLANK = {
	ownerName: "",
	ownerPhone: null,
	payday: null,
	payMethod: "transfer",
	extraPay: "",
	workRules: "",
};

const ADULT = { isUnder18: false, guardianName: "", hasGuardianPapers: false, hasPermit: false };

/**
 * Gives what the owner last said of this worker's age, on any hire. For an adults-only job, the
 * worker is taken to be an adult.
 */
async function ageAnswers(ctx, hire, facts) {
	const said = facts.adultsOnly ? undefined : await latestAnswers(ctx, hire);
	return Object.fromEntries(Object.keys(ADULT).map((name) => [name, (said ?? ADULT)[name]]));
}

async function draftOf(ctx, ownerId, hireId) {
	const hire = await readHire(ctx, ownerId, hireId);
	if (hire.ownerId !== ownerId) throw notFound();
	if (hire.status === "cancelled" || hire.worker.deleted) throw refusals.no_one_to_sign();
	if (isAgencyRider(hire.terms)) throw refusals.not_an_employee();
	const place = { sizes: await sizesOf(ctx, hire.shopId), today: koreanDate(ctx.clock.now()) };
	const facts = contractFacts(hire, place, ctx.settings.rates);
	const shop = await ctx.db
		.selectFrom("shopAnswers")
		.select("answers")
		.where("shopId", "=", hire.shopId)
		.executeTakeFirst();
	const last = await ctx.db
		.selectFrom("contracts")
		.selectAll()
		.where("hireId", "=", hireId)
		.orderBy("version", "desc")
		.executeTakeFirst();
	const age = await ageAnswers(ctx, hire, facts);
	const answers = { ...BLANK, ...facts.usual, ...shop?.answers, ...last?.answers, ...age };
	if (!mayRestOn(answers.weeklyHoliday, facts.periods.at(-1).weekdays))
		answers.weeklyHoliday = facts.usual.weeklyHoliday;
	return { hire, last, facts, answers, basis: basisOf(hire) };
}

/**
 * Gives what a contract made now would say. The form starts from the owner's last answers for this
 * worker, or else for this shop.
 */
export async function readDraft(ctx, ownerId, hireId) {
	const { hire, facts, answers, basis } = await draftOf(ctx, ownerId, hireId);
	return { workerName: hire.worker.displayName, facts, answers, basis };
}

function rememberAnswers(ctx, shopId, answers) {
	const own = Object.fromEntries(SHOP_ANSWERS.map((name) => [name, answers[name]]));
	return sql`
		insert into shop_answers select id, ${JSON.stringify(own)} from shops where id = ${shopId}
		on conflict (shop_id) do update set answers = excluded.answers`.execute(ctx.db);
}

/**
 * Sending a contract counts as the owner's signature. Sending the same text again gives the
 * existing contract.
 */
export const offerContract = (ctx, ownerId, hireId, { basis: seen, ...given }) =>
	transact(ctx, async (ctx) => {
		await lockOwnHire(ctx, ownerId, { id: hireId, ownerId });
		const { hire, last, facts, basis, ...draft } = await draftOf(ctx, ownerId, hireId);
		if (seen && seen !== basis) throw refusals.terms_changed();
		if (underpaymentIn(facts)) throw refusals.wage_below_minimum(underpaymentIn(facts));
		const answers = check(contractSchema(facts), { ...draft.answers, ...given });
		const clauses = clausesOf(facts, answers);
		const textOf = (all) => all.flatMap(({ ko }) => ko.lines).join("\n");
		const stands = last && last.status !== "withdrawn" && !last.isOutdated;
		if (stands && textOf(last.clauses) === textOf(clauses)) return presentContract(last);

		await ctx.db
			.updateTable("contracts")
			.set({ status: "withdrawn" })
			.where((eb) => eb.and({ hireId, status: "offered" }))
			.execute();
		const contract = await ctx.db
			.insertInto("contracts")
			.values({
				...{ hireId, ownerId, seekerId: hire.seekerId, basis },
				...{ firstDay: facts.firstDay, lastDay: facts.lastDay, shopName: facts.shopName },
				version: (last?.version ?? 0) + 1,
				ownerName: answers.ownerName,
				workerName: hire.worker.displayName,
				answers: JSON.stringify(answers),
				clauses: JSON.stringify(clauses),
				createdAt: ctx.clock.now(),
			})
			.returningAll()
			.executeTakeFirst();
		await assertRosterFitsMinor(ctx, hire);
		await rememberAnswers(ctx, hire.shopId, answers);
		await notify(ctx, [hire.seekerId], "contract_offered", { contractId: contract.id });
		tellChanged(ctx, [ownerId], ["contracts"]);
		return presentContract(contract);
	});

export const signContract = (ctx, seekerId, id, { receivesInApp, ...signature }) =>
	transact(ctx, async (ctx) => {
		const { hireId } = await ownContract(ctx, seekerId, id);
		await lockOwnHire(ctx, seekerId, { id: hireId, seekerId });
		const contract = await ownContract(ctx, seekerId, id);
		if (contract.status === "withdrawn") throw refusals.contract_withdrawn();
		if (contract.status === "signed") {
			if (contract.signature.name !== signature.name) throw refusals.already_signed();
			return presentContract(contract);
		}
		const signedAt = ctx.clock.now();
		const signed = await ctx.db
			.updateTable("contracts")
			.set({
				status: "signed",
				workerName: signature.name,
				signature: JSON.stringify(signature),
				signedAt,
				openedAt: contract.openedAt ?? signedAt,
				hash: sha256(signedText({ ...contract, signature, signedAt })),
			})
			.where("id", "=", id)
			.returningAll()
			.executeTakeFirstOrThrow(notFound);
		const actor = { actorId: seekerId };
		await notify(ctx, [contract.ownerId], "contract_signed", { contractId: id }, actor);
		tellChanged(ctx, [seekerId], ["contracts"]);
		return presentContract(signed);
	});
