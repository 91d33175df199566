import fs from "node:fs";
import path from "node:path";
import {
	changeRates,
	problem,
	rateChanges,
	RATES,
	setOf,
	tryCheck,
	wholeNumber,
	won,
} from "@local-part-time-job/domain";
import { z } from "zod";
import { OperatorError } from "./operatorError.js";

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const oneOf = (...choices) => z.string().toLowerCase().pipe(z.enum(choices));

const postgresUrl = z
	.string()
	.refine(
		(text) => /^postgres(ql)?:\/\//.test(text) && URL.canParse(text),
		problem(
			"postgres://USER:PASSWORD@HOST:5432/NAME 꼴로 적어 주세요.",
			"Write it as postgres://USER:PASSWORD@HOST:5432/NAME, with signs such as # and / in the password percent-encoded.",
		),
	);

const environment = z.object({
	PORT: wholeNumber(0, 65_535).default(3000),
	HOST: z.string().default("127.0.0.1"),
	DATA_DIR: z.string().default("./data"),
	DATABASE_URL: postgresUrl.optional(),
	MINIMUM_HOURLY_WAGE: won(1, 1_000_000).optional(),
	RATES_FILE: z.string().optional(),
	RATE_LIMITS: oneOf("on", "off").default("on"),
	TRUSTED_PROXY: setOf(
		z
			.string()
			.refine(
				(text) => addressOrRange.safeParse(text).success && !text.endsWith("/0"),
				problem(
					"IP 주소나 CIDR 범위를 적어 주세요. /0은 쓸 수 없어요.",
					"List IP addresses or CIDR ranges, with commas. /0 would trust everyone.",
				),
			),
	).optional(),
	LOG_LEVEL: oneOf("debug", "info", "warn", "error", "silent").default("info"),
	OPERATOR_NAME: z.string().optional(),
	OPERATOR_CONTACT: z.string().optional(),
	OPERATOR_FILING_NUMBER: z.string().optional(),
});

export const SETTING_NAMES = Object.keys(environment.shape);

/** Gives the checked value, or stops the server from starting, with a line for each bad field. */
function checkSettings(schema, input, prefix = "") {
	const { value, error } = tryCheck(schema, input);
	if (!error) return value;
	const lines = Object.entries(error.fields("en")).map(
		([name, why]) => `Bad setting ${prefix}${name}: ${why}`,
	);
	throw new OperatorError(lines.join("\n"));
}

function readRatesFile(file) {
	let changes;
	try {
		// Windows editors begin a UTF-8 file with a byte order mark, which trim drops.
		changes = JSON.parse(fs.readFileSync(file, "utf8").trim());
	} catch (error) {
		throw new OperatorError(`Bad setting RATES_FILE: ${error.message}`);
	}
	return changeRates(checkSettings(rateChanges, changes, "RATES_FILE, at "));
}

function ratesFrom({ RATES_FILE: file, MINIMUM_HOURLY_WAGE: value }) {
	const rates = file ? readRatesFile(file) : RATES;
	if (!value) return rates;
	const override = { from: "2000-01-01", value, confirmed: true, source: "MINIMUM_HOURLY_WAGE" };
	return { ...rates, minimumHourlyWage: [override] };
}

/** Reads the server's settings from environment variables. An empty variable counts as unset. */
export function readSettings(variables) {
	// A settings file saved on Windows leaves a carriage return on each value.
	const given = SETTING_NAMES.map((name) => [name, variables[name]?.trim() || undefined]);
	const env = checkSettings(environment, Object.fromEntries(given));
	return {
		port: env.PORT,
		host: env.HOST,
		dataDir: path.resolve(env.DATA_DIR),
		databaseUrl: env.DATABASE_URL,
		rates: ratesFrom(env),
		rateLimits: env.RATE_LIMITS === "on",
		trustedProxy: env.TRUSTED_PROXY ?? false,
		logLevel: env.LOG_LEVEL,
		operator: {
			name: env.OPERATOR_NAME ?? null,
			contact: env.OPERATOR_CONTACT ?? null,
			filingNumber: env.OPERATOR_FILING_NUMBER ?? null,
		},
	};
}
