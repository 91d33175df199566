// These adverts are model-written and model-labelled. Each file has one on every line.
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

/** These are whole posts, written without looking at the rules or at the first set. */
export const SECOND_SET = { scams: postsIn("second-scam"), honest: postsIn("second-honest") };

/** The rules were developed against these, so they cannot be used to measure the rules. */
export const VARIED_SET = { scams: linesOf("varied-scam"), honest: linesOf("varied-honest") };

/** What an owner and a worker ordinarily write to each other. */
export const CHAT_LINES = linesOf("chat");

/** These give the error rates in docs/moderation.md, so no rule may be fitted to them. */
export const UNSEEN_SET = { scams: linesOf("unseen-scam"), honest: linesOf("unseen-honest") };
