// Model-written and model-labelled adverts, one a line. A seeded shuffle sets a third aside.
import fs from "node:fs";
import { createHash } from "node:crypto";

const SEED = "adverts 1";

const rank = (text) => createHash("sha256").update(`${SEED} ${text}`).digest("hex");

function split(label) {
	const shuffled = fs
		.readFileSync(new URL(`${label}.txt`, import.meta.url), "utf8")
		.trim()
		.split("\n")
		.sort((one, other) => (rank(one) < rank(other) ? -1 : 1));
	const third = Math.round(shuffled.length / 3);
	return { heldOut: shuffled.slice(0, third), working: shuffled.slice(third) };
}

export const SCAMS = split("scam");
export const HONEST = split("honest");
