import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Deferred } from "../components/ui";
import { useTranslation } from "../src/locales/useTranslation";
import { useSessionStore } from "../src/stores/useSessionStore";
import { useTheme } from "../src/styles/theming";
import { linking } from "./linking";
import LiveUpdates from "./LiveUpdates";
import { STACK_OPTIONS } from "./Offstage";
import ResumeIntent from "./ResumeIntent";
import { SCREENS_BY_STAGE } from "./routes";
import { screenLayout } from "./screenLayout";
import { neverReordering } from "./stackRouter";

const Stack = createNativeStackNavigator();

function stageOf({ token, user }) {
	if (!token) return "signedOut";
	return user.activeRole ? "signedIn" : "settingUp";
}

export default function RootNavigator() {
	const { t } = useTranslation();
	const { dark, colors } = useTheme();
	const stage = useSessionStore(stageOf);
	const theme = {
		...DefaultTheme,
		dark,
		colors: {
			...DefaultTheme.colors,
			primary: colors.accent,
			background: colors.page,
			card: colors.card,
			text: colors.text,
			border: colors.border,
		},
	};

	return (
		<NavigationContainer
			theme={theme}
			linking={linking}
			documentTitle={{ formatter: () => t("common.appName") }}
		>
			<Stack.Navigator
				UNSTABLE_router={neverReordering}
				UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
				screenOptions={{ headerShown: false, ...STACK_OPTIONS }}
				screenLayout={screenLayout}
			>
				{Object.entries(SCREENS_BY_STAGE[stage]).map(([name, { component }]) => (
					<Stack.Screen
						key={name}
						name={name}
						navigationKey={stage}
						component={component}
						getId={({ params }) => params?.id}
					/>
				))}
			</Stack.Navigator>
			{stage === "signedIn" && (
				<Deferred>
					<LiveUpdates />
					<ResumeIntent />
				</Deferred>
			)}
		</NavigationContainer>
	);
}
