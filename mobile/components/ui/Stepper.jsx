import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Tappable from "./Tappable";
import Text from "./Text";

/** The numbered steps of a long form. Any step can be tapped; those in `faulty` are marked. */
export default function Stepper({ labels, current, faulty = [], onChange }) {
	const { t } = useTranslation();
	const { hues } = useTheme();
	const styles = useStyles();

	function hueOf(index) {
		if (faulty.includes(index)) return "rose";
		if (index === current) return "amber";
		return index < current ? "green" : "slate";
	}

	return (
		<View role="tablist" style={styles.steps}>
			{labels.map((label, index) => {
				const hue = hueOf(index);
				return (
					<Tappable
						key={label}
						role="tab"
						label={t("common.step", { number: index + 1, label })}
						aria-selected={index === current}
						onPress={() => onChange(index)}
						style={styles.step}
					>
						<View style={styles.line}>
							<View style={[styles.joint, index > 0 && styles.joined]} />
							<View
								style={[
									styles.number,
									{
										backgroundColor: hues[hue].tint,
										borderColor: index === current ? hues[hue].solid : hues[hue].tint,
									},
								]}
							>
								<Text variant="caption" hue={hue}>
									{index + 1}
								</Text>
							</View>
							<View style={[styles.joint, index < labels.length - 1 && styles.joined]} />
						</View>
						<Text variant="tiny" tone={index === current ? "text" : "secondary"} center>
							{label}
						</Text>
					</Tappable>
				);
			})}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	steps: { flexDirection: "row" },
	step: { flexGrow: 1, flexShrink: 1, gap: space.xs },
	line: { flexDirection: "row", alignItems: "center" },
	joint: { flex: 1, height: 2 * size.hairline },
	joined: { backgroundColor: colors.border },
	number: {
		minWidth: size.step,
		minHeight: size.step,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.full,
		borderWidth: 2 * size.hairline,
	},
}));
