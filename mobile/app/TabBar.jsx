import { memo } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cappedCount, Icon, Tappable, Text, View } from "../components/ui";
import { TAB_LABEL } from "../src/styles/themes";
import { makeStyles } from "../src/styles/theming";

// VoiceOver has no trait for the role "tab", so there a tab is a button that can be selected.
const ROLE = Platform.OS === "ios" ? "button" : "tab";

const Tab = memo(function Tab({ navigation, routeKey, name, title, icon, count, isFocused }) {
	const styles = useStyles();
	const tone = isFocused ? "accent" : "secondary";
	function open() {
		navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
		if (!isFocused) navigation.navigate(name);
	}
	return (
		<Tappable
			role={ROLE}
			aria-selected={isFocused}
			testID={`${name} tab`}
			onPress={open}
			style={styles.tab}
		>
			<Icon name={isFocused ? icon : `${icon}-outline`} size="lg" tone={tone} />
			<Text tone={tone} numberOfLines={1} allowFontScaling={false} style={styles.label}>
				{title}
			</Text>
			{count > 0 && (
				<Text tone="onDanger" allowFontScaling={false} style={[styles.label, styles.count]}>
					{cappedCount(count)}
				</Text>
			)}
		</Tappable>
	);
});

/**
 * Draws the tab bar for members and guests from each screen's `title`, `icon` and `count` options.
 * React Navigation's own bar redraws every tab when the screen changes. This one redraws only the
 * tabs that look different.
 */
function TabBar({ state, descriptors, navigation }) {
	const styles = useStyles();
	const { bottom, left, right } = useSafeAreaInsets();
	const clear = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
	return (
		<View role="tablist" style={[styles.bar, clear]}>
			{state.routes.map(({ key, name }, index) => {
				const { title, icon, count } = descriptors[key].options;
				return (
					<Tab
						key={key}
						routeKey={key}
						isFocused={index === state.index}
						{...{ navigation, name, title, icon, count }}
					/>
				);
			})}
		</View>
	);
}

/** Both tab navigators take this as their `tabBar`. */
export const tabBar = (props) => <TabBar {...props} />;

const useStyles = makeStyles(({ colors, gradients, radius, size, space }) => ({
	bar: {
		flexDirection: "row",
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
		backgroundColor: colors.card,
	},
	tab: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.xxs,
		height: size.touch + TAB_LABEL.lineHeight - size.hairline,
	},
	label: TAB_LABEL,
	count: {
		position: "absolute",
		top: space.xxs,
		left: "50%",
		minWidth: size.count,
		marginLeft: space.xs,
		paddingHorizontal: space.xs,
		paddingVertical: space.xxs,
		textAlign: "center",
		overflow: "hidden",
		borderRadius: radius.md,
		backgroundColor: gradients.danger[0],
	},
}));
