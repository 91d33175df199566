import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Icon, Panel, Tappable, Text, View } from "../ui";

const TOOLS = {
	CostCalculator: { name: "calculator", hue: "amber" },
	HireAgain: { name: "repeat", hue: "green" },
	Payroll: { name: "receipt", hue: "sky" },
	HiringReport: { name: "document-text", hue: "orange" },
};

/** The dashboard's links to the hiring-cost tools, for the chosen shop if there is one. */
export default function HiringTools({ shopId }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const tools = Object.entries(TOOLS).map(([screen, look]) => (
		<Tappable
			key={screen}
			label={t(`hiring.tools.${screen}`)}
			onPress={() => navigation.navigate(screen, shopId && { shopId })}
			style={styles.tool}
		>
			<Icon size="lg" {...look} />
			<Text variant="tiny" center>
				{t(`hiring.tools.${screen}`)}
			</Text>
		</Tappable>
	));
	return (
		<Panel title={t("hiring.tools.title")}>
			<View style={styles.tools}>
				<View style={styles.pair}>{tools.slice(0, 2)}</View>
				<View style={styles.pair}>{tools.slice(2)}</View>
			</View>
		</Panel>
	);
}

const useStyles = makeStyles(({ space, type }) => ({
	tools: {
		flexDirection: "row",
		flexWrap: "wrap",
		rowGap: space.md,
		marginHorizontal: -space.md,
		marginBottom: -space.xs,
	},
	// The tools share one line, and wrap in pairs when the text is too large for their longest word.
	pair: { flexDirection: "row", flexGrow: 1, flexBasis: 11 * type.tiny.fontSize },
	tool: { flex: 1, alignItems: "center", gap: space.xs },
}));
