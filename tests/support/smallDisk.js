import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "./scratchFolder.js";

/**
 * Mounts a small file system as `{ folder, leaveFree(bytes), makeRoom(), unmount() }`. It returns
 * undefined if this user may not mount one.
 */
export function mountSmallDisk(megabytes) {
	const folder = scratchFolder();
	const options = ["-t", "tmpfs", "-o", `size=${megabytes}m`, "tmpfs", folder];
	if (spawnSync("mount", options).status !== 0) return undefined;
	const ballast = path.join(folder, "ballast");
	const makeRoom = () => fs.rmSync(ballast, { force: true });
	return {
		folder,
		makeRoom,
		leaveFree(bytes) {
			makeRoom();
			const { bavail, bsize } = fs.statfsSync(folder);
			const excess = bavail * bsize - bytes;
			if (excess > 0) execFileSync("fallocate", ["--length", `${excess}`, ballast]);
		},
		unmount: () => execFileSync("umount", ["--lazy", folder]),
	};
}
