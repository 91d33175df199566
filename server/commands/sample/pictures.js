// Sample photos are drawings, so that nobody takes one for a real place.
import sharp from "sharp";
import { savePhoto } from "../../features/photos/photos.js";

const box = (x, y, width, height, fill) =>
	`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="4" fill="${fill}"/>`;
const disc = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const row = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

const GLASS = "#FDE9B8";
const WOOD = "#6B4A32";

const front = (colour) => [
	box(-9, -9, 660, 420, "#D9CFC1"),
	box(-9, 350, 660, 60, "#8A8F98"),
	box(110, 50, 420, 302, "#3A3532"),
	box(230, 68, 180, 30, colour),
	box(130, 170, 250, 140, GLASS),
	box(400, 170, 110, 182, GLASS),
	box(410, 250, 8, 36, WOOD),
	...row(
		2,
		(index) => box(160 + 110 * index, 274, 80, 8, WOOD) + box(196 + 110 * index, 278, 8, 32, WOOD),
	),
	...row(11, (index) => {
		const fill = index % 2 ? "#FFF8EC" : colour;
		return box(100 + 40 * index, 114, 40, 48, fill) + disc(120 + 40 * index, 160, 20, fill);
	}),
	...[60, 580].map((x) => disc(x, 290, 32, "#4C7A4A") + box(x - 18, 316, 36, 40, WOOD)),
];

const room = (colour) => [
	box(-9, -9, 660, 420, "#F3E7D3"),
	box(-9, 310, 660, 100, "#B08A62"),
	box(40, 100, 260, 120, "#CFE6F2"),
	box(390, 96, 200, 80, "#3A3532"),
	box(370, 226, 240, 110, colour),
	box(360, 216, 260, 14, WOOD),
	...row(
		4,
		(index) => box(98 + 146 * index, -9, 4, 56, WOOD) + disc(100 + 146 * index, 56, 16, "#F5B942"),
	),
	...row(
		2,
		(index) => box(40 + 160 * index, 270, 110, 10, WOOD) + box(90 + 160 * index, 276, 10, 74, WOOD),
	),
];

/** Draws a shop's front and its room in `colour`, and gives the two photos' URLs. */
export async function addPictures(ctx, { ownerId, purpose, colour }) {
	const urls = [];
	for (const draw of [front, room]) {
		const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">${draw(colour).join("")}</svg>`;
		const bytes = await sharp(Buffer.from(svg)).png().toBuffer();
		urls.push(await savePhoto(ctx, { ownerId, purpose, bytes }));
	}
	return urls;
}
