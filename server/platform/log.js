import pino from "pino";

/** A database error's other properties can quote the row, so only these are kept. */
const describeError = ({ name, code, stack }) => ({ name, code, stack });

export const createLog = (level) =>
	pino({ level, base: null, serializers: { err: describeError } });
