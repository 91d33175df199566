// This file defines every colour and size in the app. LOOK.md says how they are used.

/** A six-digit colour at some opacity. */
export const fade = (colour, opacity) =>
	colour +
	Math.round(opacity * 255)
		.toString(16)
		.padStart(2, "0");

const SOLID_HUES = {
	amber: "#F59E0B",
	green: "#10B981",
	sky: "#0EA5E9",
	slate: "#64748B",
	rose: "#F43F5E",
	violet: "#8B5CF6",
	orange: "#F97316",
};

/**
 * A hue has `solid` for strips and dots, `tint` for fills, `rim` for borders and `text` for words.
 */
const huesWith = (text) =>
	Object.fromEntries(
		Object.entries(SOLID_HUES).map(([name, solid]) => [
			name,
			{ solid, tint: fade(solid, 0.15), rim: fade(solid, 0.38), text: text[name] },
		]),
	);

const PALETTES = {
	dark: {
		dark: true,
		colors: {
			page: "#0C0F17",
			card: "#151923",
			raised: "#1E2433",
			text: "#F8FAFC",
			secondary: "#94A3B8",
			muted: "#8594A9",
			accent: "#F59E0B",
			error: "#F87171",
			onAccent: "#0F172A",
			onDanger: "#FFFFFF",
			border: fade("#94A3B8", 0.12),
			outline: "#64748B",
			scrim: fade("#000000", 0.7),
		},
		hues: huesWith({
			amber: "#FBBF24",
			green: "#34D399",
			sky: "#38BDF8",
			slate: "#A8B5C7",
			rose: "#FB7185",
			violet: "#C4B5FD",
			orange: "#FB923C",
		}),
		gradients: { accent: ["#F59E0B", "#D97706"], danger: ["#DC2626", "#B91C1C"] },
		shadows: {
			card: `0 8px 16px ${fade("#000000", 0.25)}`,
			glow: `0 4px 12px ${fade("#F59E0B", 0.4)}`,
		},
	},
	light: {
		dark: false,
		colors: {
			page: "#F8FAFC",
			card: "#FFFFFF",
			raised: "#F1F5F9",
			text: "#0F172A",
			secondary: "#475569",
			muted: "#586A85",
			accent: "#A84C08",
			error: "#B91C1C",
			onAccent: "#FFFFFF",
			onDanger: "#FFFFFF",
			border: fade("#0F172A", 0.1),
			outline: "#64748B",
			scrim: fade("#0F172A", 0.5),
		},
		hues: huesWith({
			amber: "#92400E",
			green: "#065F46",
			sky: "#075985",
			slate: "#475569",
			rose: "#9F1239",
			violet: "#5B21B6",
			orange: "#9A3412",
		}),
		gradients: { accent: ["#B45309", "#92400E"], danger: ["#DC2626", "#B91C1C"] },
		shadows: {
			card: `0 4px 12px ${fade("#0F172A", 0.08)}`,
			glow: `0 4px 12px ${fade("#D97706", 0.4)}`,
		},
	},
};

const MEASURES = {
	space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
	radius: { sm: 6, md: 10, lg: 14, xl: 18, card: 20, sheet: 24, full: 999 },
	icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 36 },
	size: {
		hairline: 1,
		strip: 3,
		dot: 6,
		count: 20,
		step: 28,
		chip: 36,
		touch: 44,
		control: 48,
		avatar: 48,
		header: 60,
		scoreRing: 64,
		emblem: 80,
		textArea: 120,
		photo: 150,
		map: 200,
		tallMap: 340,
		thumbnail: 88,
		gallery: 220,
		dialog: 440,
		twoColumnsFrom: 600,
		page: 840,
	},
	opacity: { wash: 0.07, pressed: 0.7, disabled: 0.5 },
};

/** Each step of the type scale is a font size, a weight and a line height. */
const TYPE = {
	tiny: [11, "600", 1.35],
	caption: [13, "500", 1.4],
	body: [15, "400", 1.5],
	label: [15, "600", 1.35],
	input: [16, "400", 1.35],
	heading: [17, "700", 1.35],
	title: [20, "700", 1.3],
	display: [24, "800", 1.25],
	hero: [32, "800", 1.2],
};

export const TEXT_SCALES = { normal: 1, large: 1.15, largest: 1.35 };

/**
 * Headings grow by the same number of points as body text and not in proportion, because a long
 * figure would otherwise not fit on a phone.
 */
const typeAt = (scale) =>
	Object.fromEntries(
		Object.entries(TYPE).map(([name, [size, fontWeight, leading]]) => {
			const fontSize = Math.round(size + Math.min(size, TYPE.body[0]) * (scale - 1));
			return [name, { fontSize, fontWeight, lineHeight: Math.round(fontSize * leading) }];
		}),
	);

export const MOTION = { slideMs: 250, pulseMs: 1200, dimmed: 0.5 };

/**
 * Tab labels ignore the text-size setting, as in the platforms' own tab bars, so that five can fit.
 */
export const TAB_LABEL = typeAt(1).tiny;

/** Map labels ignore the text-size setting too, because larger ones would cover what they name. */
export const MAP_LABEL = TAB_LABEL;

const atEveryScale = (palette) =>
	Object.fromEntries(
		Object.entries(TEXT_SCALES).map(([name, scale]) => [
			name,
			{ ...palette, ...MEASURES, type: typeAt(scale) },
		]),
	);

/** The themes are indexed by colour scheme and then by text size. */
export const THEMES = { dark: atEveryScale(PALETTES.dark), light: atEveryScale(PALETTES.light) };
