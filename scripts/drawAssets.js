// Draws the icon and the splash mark into mobile/assets: a map pin that holds a steaming bowl.
import fs from "node:fs";
import sharp from "sharp";
import { MOBILE } from "./expo.js";

const [NIGHT, AMBER, DEEP_AMBER] = ["#0C0F17", "#FBBF24", "#D97706"];

const DEFINITIONS = `
	<linearGradient id="amber" x2="0.4" y2="1">
		<stop stop-color="${AMBER}"/><stop offset="1" stop-color="${DEEP_AMBER}"/>
	</linearGradient>
	<mask id="bowl" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
		<rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
		<path d="M-150-70H150A150 140 0 0 1 62 58V84H-62V58A150 140 0 0 1-150-70Z"
			stroke="black" stroke-width="16" stroke-linejoin="round"/>
		<path d="M-68-122q-24-22 0-44t0-44M0-122q-24-26 0-52t0-52M68-122q-24-22 0-44t0-44"
			fill="none" stroke="black" stroke-width="24" stroke-linecap="round"/>
	</mask>`;

/** Draws the pin, 700 units tall and centred on the origin. */
const pin = (fill, scale) => `
	<g transform="scale(${scale})">
		<path fill="${fill}" mask="url(#bowl)"
			d="M-22 338C-110 250-270 92-270-80A270 270 0 0 1 270-80C270 92 110 250 22 338Q0 358-22 338Z"/>
	</g>`;

const ring = (radius, opacity) =>
	`<circle r="${radius}" fill="none" stroke="${AMBER}" stroke-width="6" opacity="${opacity}"/>`;

const GROUND = `<rect x="-512" y="-512" width="1024" height="1024" fill="${NIGHT}"/>`;

const PICTURES = {
	icon: [1024, GROUND + ring(420, 0.3) + ring(560, 0.16) + pin("url(#amber)", 1)],
	// Android crops an adaptive icon to as little as the middle 61%.
	"icon-foreground": [1024, pin("url(#amber)", 0.7)],
	"icon-monochrome": [1024, pin("white", 0.7)],
	"notification-icon": [96, pin("white", 1.3)],
	splash: [512, pin("url(#amber)", 1.3)],
	favicon: [96, pin("url(#amber)", 1.4)],
};

fs.mkdirSync(`${MOBILE}/assets`, { recursive: true });
for (const [name, [side, drawing]] of Object.entries(PICTURES)) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"
		viewBox="-512 -512 1024 1024"><defs>${DEFINITIONS}</defs>${drawing}</svg>`;
	await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`${MOBILE}/assets/${name}.png`);
}
