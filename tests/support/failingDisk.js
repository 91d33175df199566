// Loaded into a server with `node --import`. From SIGUSR2 on, the `fs` call that FAILING_CALL names
// fails as it does on a full disk.
import fs from "node:fs";

const name = process.env.FAILING_CALL;
const real = fs[name];
const STANDARD_ERROR = 2;

process.on("SIGUSR2", () => {
	fs[name] = (descriptor, ...rest) => {
		if (descriptor <= STANDARD_ERROR) return real(descriptor, ...rest);
		throw Object.assign(new Error("ENOSPC: no space left on device"), { code: "ENOSPC" });
	};
	console.error("The disk is now full.");
});
