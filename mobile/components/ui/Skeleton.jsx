import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import { Pulsing } from "./motion";

const CARD_OPACITIES = [1, 0.75, 0.5];
const BAR_WIDTHS = ["75%", "45%"];

/** Shows pulsing outlines of cards while the real content loads. */
function Skeleton() {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Pulsing role="progressbar" aria-label={t("common.loading")} style={styles.cards}>
			{CARD_OPACITIES.map((opacity) => (
				<View key={opacity} style={[styles.card, { opacity }]}>
					{BAR_WIDTHS.map((width) => (
						<View key={width} style={[styles.bar, { width }]} />
					))}
				</View>
			))}
		</Pulsing>
	);
}

export default memo(Skeleton);

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	cards: { gap: space.md },
	card: {
		gap: space.xl,
		paddingHorizontal: space.xl,
		paddingVertical: space.xxxl,
		borderRadius: radius.card,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	bar: { height: space.lg, borderRadius: radius.sm, backgroundColor: colors.raised },
}));
