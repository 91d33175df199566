/** A failure that whoever runs the server can fix. Commands print its message without a stack. */
export class OperatorError extends Error {}

/** Runs a command. An OperatorError becomes its message and a failing exit code. */
export const runPlainly = (command) =>
	command().catch((error) => {
		if (!(error instanceof OperatorError)) throw error;
		console.error(error.message);
		// A database that failed to open leaves a timer behind, which would keep the process alive.
		process.exit(1);
	});
