// Model-written and model-labelled adverts, one a line.
import fs from "node:fs";

const linesOf = (name) =>
	fs
		.readFileSync(new URL(`${name}.txt`, import.meta.url), "utf8")
		.trim()
		.split("\n");

export const SCAMS = linesOf("scam");
export const HONEST = linesOf("honest");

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

/** These give the error rates in docs/moderation.md, so no rule may be fitted to them. */
export const UNSEEN_SET = { scams: linesOf("unseen-scam"), honest: linesOf("unseen-honest") };
