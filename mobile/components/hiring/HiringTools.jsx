import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../src/styles/theming";
import { Avatar, Panel, Stack, Tappable, Text } from "../ui";

const TOOLS = {
	CostCalculator: { icon: "calculator", hue: "amber" },
	HireAgain: { icon: "repeat", hue: "green" },
	Payroll: { icon: "receipt", hue: "sky" },
	HiringReport: { icon: "document-text", hue: "orange" },
};

/** The dashboard's links to the hiring-cost tools, for the chosen shop if there is one. */
export default function HiringTools({ shopId }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	return (
		<Panel title={t("hiring.tools.title")} icon="wallet">
			<Stack row wrap gap="xs" align="flex-start" justify="center" style={styles.tools}>
				{Object.entries(TOOLS).map(([screen, look]) => (
					<Tappable
						key={screen}
						label={t(`hiring.tools.${screen}`)}
						onPress={() => navigation.navigate(screen, shopId && { shopId })}
						style={styles.tool}
					>
						<Avatar {...look} />
						<Text variant="tiny" center>
							{t(`hiring.tools.${screen}`)}
						</Text>
					</Tappable>
				))}
			</Stack>
		</Panel>
	);
}

const useStyles = makeStyles(({ space, type }) => ({
	tools: { marginHorizontal: -space.sm },
	// The tools share one line, and wrap only when the text is too large for their longest word.
	tool: { flex: 1, minWidth: 4.4 * type.tiny.fontSize, alignItems: "center", gap: space.xs },
}));
