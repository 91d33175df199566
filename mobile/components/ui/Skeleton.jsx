import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { makeStyles } from "../../src/styles/theming";

const CARD_OPACITIES = [1, 0.84, 0.68, 0.52];
const BAR_WIDTHS = ["75%", "60%", "40%"];

/** The shapes of cards that are still loading. Reanimated stills it for reduced motion. */
export default function Skeleton() {
	const { t } = useTranslation();
	const styles = useStyles();
	const glow = useSharedValue(0.5);
	useEffect(() => glow.set(withRepeat(withTiming(1, { duration: 1200 }), -1, true)), [glow]);
	const pulse = useAnimatedStyle(() => ({ opacity: glow.get() }));

	return (
		<Animated.View
			role="progressbar"
			aria-label={t("common.loading")}
			style={[styles.cards, pulse]}
		>
			{CARD_OPACITIES.map((opacity) => (
				<View key={opacity} style={[styles.card, { opacity }]}>
					{BAR_WIDTHS.map((width) => (
						<View key={width} style={[styles.bar, { width }]} />
					))}
				</View>
			))}
		</Animated.View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	cards: { gap: space.md },
	card: {
		gap: space.lg,
		padding: space.xl,
		borderRadius: radius.card,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	bar: { height: space.lg, borderRadius: radius.sm, backgroundColor: colors.raised },
}));
