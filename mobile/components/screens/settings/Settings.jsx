import { useSignOut } from "../../../hooks/account/useSignOut";
import { useTranslation } from "../../../src/locales/useTranslation";
import AppearanceChoices from "../../account/AppearanceChoices";
import LinkRows from "../../account/LinkRows";
import NotificationSwitches from "../../account/NotificationSwitches";
import OperatorDetails from "../../account/OperatorDetails";
import PrivacyRows from "../../account/PrivacyRows";
import RoleToggle from "../../account/RoleToggle";
import { Fold, Panel, Row, Screen } from "../../ui";

const ACCOUNT_LINKS = [
	{ to: "Identity", icon: "person-outline" },
	{ to: "Password", icon: "lock-closed-outline" },
	{ to: "RecoveryCode", icon: "key-outline" },
	{ to: "BlockedUsers", icon: "ban-outline" },
];

export default function Settings({ navigation }) {
	const { t } = useTranslation();
	const signOut = useSignOut();
	return (
		<Screen scroll title={t("account.links.Settings.label")}>
			<RoleToggle />
			<Panel>
				<Fold icon="notifications-outline" label={t("settings.notifications")}>
					<NotificationSwitches />
				</Fold>
			</Panel>
			<Panel gap="lg">
				<Fold icon="language-outline" label={t("settings.appearance")}>
					<AppearanceChoices />
				</Fold>
			</Panel>
			<Panel gap="xs">
				<LinkRows links={ACCOUNT_LINKS} />
			</Panel>
			<PrivacyRows />
			<Panel gap="xs">
				<Row icon="log-out-outline" label={t("settings.signOut")} end={null} onPress={signOut} />
				<Row
					icon="trash-outline"
					tone="error"
					label={t("settings.deletion.title")}
					onPress={() => navigation.navigate("DeleteAccount")}
				/>
			</Panel>
			<OperatorDetails />
		</Screen>
	);
}
