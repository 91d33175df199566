// Model-written and model-labelled adverts, one a line. A seeded shuffle sets a third aside.
import fs from "node:fs";
import { createHash } from "node:crypto";

const SEED = "adverts 1";

const rank = (text) => createHash("sha256").update(`${SEED} ${text}`).digest("hex");

const linesOf = (name) =>
	fs
		.readFileSync(new URL(`${name}.txt`, import.meta.url), "utf8")
		.trim()
		.split("\n");

function split(label) {
	const shuffled = linesOf(label).sort((one, other) => (rank(one) < rank(other) ? -1 : 1));
	const third = Math.round(shuffled.length / 3);
	return { heldOut: shuffled.slice(0, third), working: shuffled.slice(third) };
}

export const SCAMS = split("scam");
export const HONEST = split("honest");

function postsIn(name) {
	return linesOf(name).map((line) => {
		const [title, description, wage] = line.split("\t");
		return { title, description, hourlyWage: Number(wage) };
	});
}

/** Whole posts, written without sight of the rules or of the first set. */
export const SECOND_SET = { scams: postsIn("second-scam"), honest: postsIn("second-honest") };

/** The rules were developed against these, so they say nothing of how well the rules do. */
export const VARIED_SET = { scams: linesOf("varied-scam"), honest: linesOf("varied-honest") };

/** What an owner and a worker ordinarily write to each other. */
export const CHAT_LINES = linesOf("chat");
