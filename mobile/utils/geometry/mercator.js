// This is the Web Mercator projection as Mapbox uses it, in which the world is one tile at zoom 0.
// A camera is `{ lat, lng, zoom }`.
import { EARTH_RADIUS_M } from "@local-part-time-job/domain";

const TILE = 512;
export const ZOOMS = { min: 4, max: 18 };

const RADIANS = Math.PI / 180;
const MAX_LAT = 85;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
const drawableLat = (lat) => clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS;

/** A point's place in the world at `zoom`, in pixels from the north-west corner. */
function project({ lat, lng }, zoom) {
	const world = TILE * 2 ** zoom;
	return {
		x: (lng / 360 + 0.5) * world,
		y: (0.5 - Math.asinh(Math.tan(drawableLat(lat))) / (2 * Math.PI)) * world,
	};
}

/** The camera moved by a number of pixels east and south. */
export function panned(camera, east, south) {
	const world = TILE * 2 ** camera.zoom;
	const { x, y } = project(camera, camera.zoom);
	const lat = Math.atan(Math.sinh((0.5 - (y + south) / world) * 2 * Math.PI)) / RADIANS;
	return {
		lat: clamp(lat, -MAX_LAT, MAX_LAT),
		lng: clamp(((x + east) / world - 0.5) * 360, -180, 180),
		zoom: camera.zoom,
	};
}

/**
 * Zooms the camera by `steps`, around the point that is `east` and `south` pixels from its centre.
 */
export function zoomed(camera, steps, east = 0, south = 0) {
	const zoom = clamp(camera.zoom + steps, ZOOMS.min, ZOOMS.max);
	return panned({ ...panned(camera, east, south), zoom }, -east, -south);
}

const metresPerPixel = ({ lat, zoom }) =>
	(2 * Math.PI * EARTH_RADIUS_M * Math.cos(drawableLat(lat))) / (TILE * 2 ** zoom);

/** Returns the camera at which a circle of `radiusM` around a point is `pixels` wide. */
export function cameraAround({ lat, lng }, radiusM, pixels) {
	const zoom = Math.log2((metresPerPixel({ lat, zoom: 0 }) * pixels) / (2 * radiusM));
	return { lat, lng, zoom: clamp(zoom, ZOOMS.min, ZOOMS.max) };
}

/**
 * Describes what a camera sees in a frame. `place` converts a point to pixels in the frame, and
 * `holds` says whether such a position is inside it.
 */
export function viewOf(camera, { width, height }) {
	const centre = project(camera, camera.zoom);
	const corner = { x: centre.x - width / 2, y: centre.y - height / 2 };
	return {
		camera,
		width,
		height,
		corner,
		metresPerPixel: metresPerPixel(camera),
		place(point) {
			const { x, y } = project(point, camera.zoom);
			return { x: x - corner.x, y: y - corner.y };
		},
		holds: ({ x, y }, margin = 0) =>
			x >= -margin && x <= width + margin && y >= -margin && y <= height + margin,
	};
}

/** The longest of 1, 2, 5, 10, 20… that is at most `limit`. */
export function roundLength(limit) {
	const magnitude = 10 ** Math.floor(Math.log10(limit));
	return magnitude * ([5, 2].find((step) => step * magnitude <= limit) ?? 1);
}

/** Lists the tiles that cover a view, each with its "z/x/y" `path` and its box in the frame. */
export function tilesIn({ camera, corner, width, height }) {
	const level = Math.round(camera.zoom);
	const side = TILE * 2 ** (camera.zoom - level);
	const span = (start, length) => {
		const [first, last] = [start, start + length].map((pixel) =>
			clamp(Math.floor(pixel / side), 0, 2 ** level - 1),
		);
		return Array.from({ length: last - first + 1 }, (_, index) => first + index);
	};
	return span(corner.x, width).flatMap((x) =>
		span(corner.y, height).map((y) => ({
			path: `${level}/${x}/${y}`,
			left: x * side - corner.x,
			top: y * side - corner.y,
			// Overlapping by a pixel hides the seams that rounding leaves.
			width: side + 1,
			height: side + 1,
		})),
	);
}
