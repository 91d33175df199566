import { CATALOGUE, formatDistance } from "@local-part-time-job/domain";
import { LinearGradient } from "expo-linear-gradient";
import { THEMES } from "../../src/styles/themes";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Icon, Text, View } from "../ui";

const RINGS = ["100%", "70%", "42%"];

const PINS = [
	{ category: "cafe", metres: 350, place: { left: "66%", top: "16%" } },
	{ category: "cook", metres: 850, place: { left: "-8%", top: "20%" } },
	{ category: "hall", metres: 600, place: { left: "62%", top: "72%" } },
	{ category: "delivery", metres: 1200, place: { left: "-10%", top: "68%" } },
];

/**
 * The welcome screen's illustration, which shows kinds of work within walking distance of the user.
 */
export default function NearbyRings() {
	const { gradients, hues } = useTheme();
	const styles = useStyles();
	return (
		<View aria-hidden style={styles.drawing}>
			{RINGS.map((across) => (
				<View key={across} style={[styles.ring, { width: across, height: across }]} />
			))}
			<LinearGradient colors={gradients.accent} style={styles.centre}>
				<Icon name="location" size="xl" tone="onAccent" />
			</LinearGradient>
			{PINS.map(({ category, metres, place }) => {
				const { icon, hue } = CATALOGUE[category];
				return (
					<View key={category} style={[styles.pin, place, { borderColor: hues[hue].rim }]}>
						<Icon name={icon} hue={hue} />
						<Text variant="caption" numberOfLines={1} style={styles.distance}>
							{formatDistance(metres)}
						</Text>
					</View>
				);
			})}
		</View>
	);
}

const useStyles = makeStyles(({ colors, hues, radius, shadows, size, space }) => ({
	drawing: {
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		width: "64%",
		maxWidth: size.map + size.emblem,
		aspectRatio: 1,
	},
	ring: {
		position: "absolute",
		borderRadius: radius.full,
		borderWidth: size.hairline,
		borderColor: hues.amber.rim,
		backgroundColor: hues.amber.tint,
		opacity: 0.55,
	},
	centre: {
		alignItems: "center",
		justifyContent: "center",
		width: size.header,
		height: size.header,
		borderRadius: radius.full,
		boxShadow: shadows.glow,
	},
	pin: {
		position: "absolute",
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.full,
		borderWidth: size.hairline,
		backgroundColor: colors.card,
		boxShadow: shadows.card,
	},
	// This text is part of the drawing, so it ignores the text-size setting.
	distance: { ...THEMES.dark.normal.type.caption, flexShrink: 0, fontWeight: "700" },
}));
