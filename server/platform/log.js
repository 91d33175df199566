import pino from "pino";

/** A database error's other properties can quote the row, so only these are kept. */
const describeError = ({ name, code, stack }) => ({ name, code, stack });

/** The lines of many requests are written together, and any that are left are written on exit. */
const IN_BATCHES = { sync: false, minLength: 4096, periodicFlush: 200 };

export const createLog = (level) =>
	pino({ level, base: null, serializers: { err: describeError } }, pino.destination(IN_BATCHES));
