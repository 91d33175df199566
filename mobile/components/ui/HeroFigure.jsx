import { View } from "react-native";
import { makeStyles } from "../../src/styles/theming";
import Panel from "./Panel";
import Stack from "./Stack";
import Text from "./Text";

/** A screen's key figure over a strip of up to three `cells`, each `{ label, value }`. */
export default function HeroFigure({ label, value, note, cells = [] }) {
	const styles = useStyles();
	return (
		<Panel>
			<Stack gap="xxs">
				<Text variant="caption" tone="secondary" center>
					{label}
				</Text>
				<Text variant="hero" tone="accent" center>
					{value}
				</Text>
				{note ? (
					<Text variant="caption" tone="secondary" center>
						{note}
					</Text>
				) : null}
			</Stack>
			{cells.length > 0 && (
				<View style={styles.strip}>
					{cells.map((cell, index) => (
						<View key={cell.label} style={[styles.cell, index > 0 && styles.ruled]}>
							<Text variant="tiny" tone="secondary" center>
								{cell.label}
							</Text>
							<Text variant="label" center>
								{cell.value}
							</Text>
						</View>
					))}
				</View>
			)}
		</Panel>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	strip: {
		flexDirection: "row",
		paddingTop: space.md,
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
	},
	cell: { flexGrow: 1, flexShrink: 1, gap: space.xxs, paddingHorizontal: space.xs },
	ruled: { borderLeftWidth: size.hairline, borderLeftColor: colors.border },
}));
