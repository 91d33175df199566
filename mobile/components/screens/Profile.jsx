import { useTalentProfile } from "../../hooks/talent/useTalent";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import CodeReminder from "../account/CodeReminder";
import ConsentBanner from "../account/ConsentBanner";
import LinkRows from "../account/LinkRows";
import RoleToggle from "../account/RoleToggle";
import StandingRows from "../moderation/StandingRows";
import { NoticeBell } from "../notices";
import { Avatar, Card, IconButton, Panel, Screen, Stack, Text } from "../ui";

const OWNER_LINKS = [
	{ to: "Dashboard", icon: "storefront-outline" },
	{ to: "ShopEditor", icon: "add-circle-outline", hint: "account.links.ShopEditor.hint" },
	{ to: "CostCalculator", icon: "calculator-outline" },
	{ to: "MyListings", icon: "key-outline" },
];

const SETTINGS_LINKS = [{ to: "Settings", icon: "settings-outline" }];

/** Says whether owners can find the seeker. `profile` is undefined until it has loaded. */
function profileHint(profile) {
	if (!profile) return profile === null && "account.links.TalentProfile.hint";
	return profile.visible
		? "account.links.TalentProfile.visible"
		: "account.links.TalentProfile.hidden";
}

function SeekerLinks() {
	const hint = profileHint(useTalentProfile().data);
	const links = [
		{ to: "TalentProfile", icon: "id-card-outline", hint },
		{ to: "Resumes", icon: "document-text-outline" },
		{ to: "TrackRecord", icon: "thumbs-up-outline" },
	];
	return <LinkRows links={links} />;
}

export default function Profile({ navigation }) {
	const { t } = useTranslation();
	const user = useUser();
	// On signing out, the user is cleared a moment before this screen unmounts.
	if (!user) return null;

	return (
		<Screen scroll title={t("common.tabs.Profile")} actions={<NoticeBell />}>
			<Card>
				<Stack row>
					<Avatar name={user.displayName} />
					<Stack grow gap="xxs">
						<Text variant="heading">{user.displayName}</Text>
						<Text variant="caption" tone="secondary" numberOfLines={2}>
							{user.authSubject}
						</Text>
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
			<Panel gap="sm">
				{user.activeRole === "owner" ? <LinkRows links={OWNER_LINKS} /> : <SeekerLinks />}
			</Panel>
			<Panel>
				<LinkRows links={SETTINGS_LINKS} />
			</Panel>
		</Screen>
	);
}
