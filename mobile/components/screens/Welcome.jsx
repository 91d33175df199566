import { useTranslation } from "../../src/locales/useTranslation";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { makeStyles } from "../../src/styles/theming";
import NearbyRings from "../account/NearbyRings";
import OperatorDetails from "../account/OperatorDetails";
import { Avatar, Button, Screen, Stack, Text } from "../ui";

const PROMISES = {
	seekers: { icon: "navigate", hue: "amber" },
	owners: { icon: "storefront", hue: "green" },
	chat: { icon: "chatbubbles", hue: "sky" },
};

export default function Welcome({ navigation, route }) {
	const { t, i18n } = useTranslation();
	const styles = useStyles();
	const otherLanguage = i18n.language === "ko" ? "en" : "ko";

	return (
		<Screen
			scroll
			title={t("common.appName")}
			actions={
				<Button
					kind="link"
					label={t(`settings.languages.${otherLanguage}`)}
					onPress={() => usePreferencesStore.setState({ language: otherLanguage })}
				/>
			}
			footer={
				<Stack grow gap="xs">
					<Stack row wrap gap="sm">
						<Button
							grow
							kind="quiet"
							label={t("account.signIn")}
							onPress={() => navigation.navigate("SignIn")}
						/>
						<Button
							grow
							label={t("account.signUp.title")}
							onPress={() => navigation.navigate("SignUp")}
						/>
					</Stack>
					{route.name === "Welcome" && (
						<Button
							kind="link"
							label={t("finding.join.browse")}
							onPress={() => navigation.navigate("Browse")}
						/>
					)}
				</Stack>
			}
		>
			<Stack gap="xl" justify="center" style={styles.column}>
				<NearbyRings />
				<Stack gap="xxs">
					<Text variant="display" center>
						{t("account.welcome.lead")}
					</Text>
					<Text variant="display" tone="accent" center>
						{t("account.welcome.point")}
					</Text>
				</Stack>
				{Object.entries(PROMISES).map(([name, look]) => (
					<Stack key={name} row>
						<Avatar {...look} />
						<Stack grow gap="xxs">
							<Text variant="label">{t(`account.welcome.${name}.title`)}</Text>
							<Text variant="caption" tone="secondary">
								{t(`account.welcome.${name}.hint`)}
							</Text>
						</Stack>
					</Stack>
				))}
			</Stack>
			<OperatorDetails />
		</Screen>
	);
}

const useStyles = makeStyles(({ size }) => ({
	column: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: size.dialog },
}));
