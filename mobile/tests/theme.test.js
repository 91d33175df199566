import { THEMES } from "../src/styles/themes";

const channels = (colour) => colour.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(colour, ground) {
	const [red, green, blue, alpha = 1] = channels(colour);
	return [red, green, blue].map(
		(channel, index) => channel * alpha + channels(ground)[index] * (1 - alpha),
	);
}

function luminance(rgb) {
	const [red, green, blue] = rgb.map((c) =>
		c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
	);
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/**
 * Returns WCAG 2's contrast ratio for text on a `fill`, which may be translucent over a `ground`.
 */
function contrast(text, fill, ground = fill) {
	const [dark, light] = [luminance(channels(text)), luminance(over(fill, ground))].sort(
		(a, b) => a - b,
	);
	return (light + 0.05) / (dark + 0.05);
}

test.each(Object.keys(THEMES))("all text of the %s theme has a contrast of 4.5", (scheme) => {
	const { colors, hues, gradients } = THEMES[scheme].normal;
	const surfaces = [colors.page, colors.card, colors.raised];
	const tones = ["text", "secondary", "muted", "accent", "error"];
	const pairs = [
		...surfaces.flatMap((surface) => tones.map((tone) => [colors[tone], surface])),
		...surfaces.flatMap((surface) =>
			Object.values(hues).map((hue) => [hue.text, hue.tint, surface]),
		),
		...gradients.accent.map((stop) => [colors.onAccent, stop]),
		...gradients.danger.map((stop) => [colors.onDanger, stop]),
	];
	expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
});
