// The access table says who may call what. Each file in access/ is an area, which exports `ROUTES`
// and may export `EVENTS`. A row is [route or event, statuses, request], and each {name} in it is
// replaced with a value from the scene. An area's rows run in order on their own scene, so the rows
// that destroy something come last. An area that needs more records exports `addToScene(scene,
// server)`, which creates them and returns their values.
import fs from "node:fs";
import { makeAccessScene } from "./accessScene.js";

const FOLDER = new URL("access/", import.meta.url);

async function loadArea(file) {
	const { ROUTES, EVENTS = [], addToScene } = await import(new URL(file, FOLDER));
	async function makeScene(server) {
		const scene = await makeAccessScene(server);
		const added = await addToScene?.(scene, server);
		for (const caller of Object.values(scene)) Object.assign(caller.values, added);
		return scene;
	}
	return { routes: ROUTES, events: EVENTS, makeScene };
}

export const AREAS = await Promise.all(fs.readdirSync(FOLDER).map(loadArea));
export const ROUTES = AREAS.flatMap((area) => area.routes);
export const EVENTS = AREAS.flatMap((area) => area.events);

export const BLANK = /\{(\w+)\}/g;

/** A row's path, and its query or body, with a caller's values in place of each {name}. */
export const fill = (template, { values }) => template.replace(BLANK, (_, name) => values[name]);
export const filled = (fields, caller) =>
	fields && JSON.parse(fill(JSON.stringify(fields), caller));
