import { useState } from "react";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import { memoControl } from "./memoControl";
import { Sliding } from "./motion";
import Tappable from "./Tappable";
import Text from "./Text";

function Highlight({ frame, hue }) {
	const { hues } = useTheme();
	const styles = useStyles();
	return (
		<Sliding
			left={frame.x}
			width={frame.width}
			style={[
				styles.highlight,
				{ top: frame.y, height: frame.height },
				{ backgroundColor: hues[hue].tint, borderColor: hues[hue].rim },
			]}
		/>
	);
}

/** `hue` is given only to the chosen pill, so it also says whether this pill is chosen. */
const Pill = memoControl(function Pill({ index, label, icon, hue, onPress, setFrames }) {
	const styles = useStyles();
	return (
		<View
			onLayout={({ nativeEvent: { layout } }) =>
				setFrames((known) => ({ ...known, [index]: layout }))
			}
			style={styles.place}
		>
			<Tappable
				role="radio"
				label={label}
				aria-checked={hue !== undefined}
				onPress={onPress}
				style={styles.pill}
			>
				{icon && <Icon name={icon} size="sm" hue={hue} />}
				<Text variant="caption" tone="secondary" hue={hue} style={styles.label}>
					{label}
				</Text>
			</Tappable>
		</View>
	);
});

/**
 * Lets the user choose one of a few `options`, and marks it with a sliding highlight. The pills
 * wrap onto more lines, so that none is hidden.
 */
export default function Pills({ label, options, value, onChange }) {
	const styles = useStyles();
	const [frames, setFrames] = useState({});
	const chosenIndex = options.findIndex((option) => option.value === value);

	return (
		<View style={styles.track}>
			<View role="radiogroup" aria-label={label} style={styles.pills}>
				{frames[chosenIndex] && (
					<Highlight frame={frames[chosenIndex]} hue={options[chosenIndex].hue ?? "amber"} />
				)}
				{options.map((option, index) => (
					<Pill
						key={String(option.value)}
						index={index}
						label={option.label}
						icon={option.icon}
						hue={index === chosenIndex ? (option.hue ?? "amber") : undefined}
						onPress={() => onChange(option.value)}
						setFrames={setFrames}
					/>
				))}
			</View>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	track: {
		padding: space.xxs,
		borderRadius: radius.card,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	pills: { flexDirection: "row", flexWrap: "wrap" },
	place: { flexGrow: 1 },
	pill: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.xs,
		paddingHorizontal: space.xs,
	},
	label: { fontWeight: "700" },
	highlight: {
		position: "absolute",
		borderRadius: radius.xl,
		borderWidth: 2 * size.hairline,
	},
}));
