import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import CodeReminder from "../account/CodeReminder";
import ConsentBanner from "../account/ConsentBanner";
import LinkRows from "../account/LinkRows";
import RoleToggle from "../account/RoleToggle";
import StandingRows from "../moderation/StandingRows";
import { Avatar, Card, Fact, IconButton, Panel, Screen, Stack, Text } from "../ui";

const LINKS_BY_ROLE = {
	seeker: [
		{ to: "TalentProfile", icon: "id-card-outline" },
		{ to: "Resumes", icon: "document-text-outline" },
		{ to: "TrackRecord", icon: "thumbs-up-outline" },
	],
	owner: [
		{ to: "Dashboard", icon: "storefront-outline" },
		{ to: "ShopEditor", icon: "add-circle-outline" },
		{ to: "CostCalculator", icon: "calculator-outline" },
		{ to: "MyListings", icon: "key-outline" },
	],
};

const SHARED_LINKS = [
	{ to: "Notices", icon: "notifications-outline" },
	{ to: "Settings", icon: "settings-outline" },
];

export default function Profile({ navigation }) {
	const { t } = useTranslation();
	const user = useUser();
	// On signing out, the user is cleared a moment before this screen unmounts.
	if (!user) return null;

	return (
		<Screen scroll title={t("common.tabs.Profile")}>
			<Card>
				<Stack row>
					<Avatar name={user.displayName} />
					<Stack grow gap="xxs">
						<Text variant="title">{user.displayName}</Text>
						<Fact icon="at">{user.authSubject}</Fact>
						{user.phone && <Fact icon="call">{user.phone}</Fact>}
					</Stack>
					<IconButton
						icon="create-outline"
						tone="secondary"
						label={t("account.links.Identity.label")}
						onPress={() => navigation.navigate("Identity")}
					/>
				</Stack>
			</Card>
			<CodeReminder />
			<ConsentBanner />
			<RoleToggle />
			<StandingRows />
			<Panel gap="lg">
				<LinkRows links={LINKS_BY_ROLE[user.activeRole]} />
			</Panel>
			<Panel gap="lg">
				<LinkRows links={SHARED_LINKS} />
			</Panel>
		</Screen>
	);
}
