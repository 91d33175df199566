import { useSignOut } from "../../hooks/account/useSignOut";
import { useSetupForm } from "../../hooks/account/useSignIn";
import { useTranslation } from "../../src/locales/useTranslation";
import { useJoinStore } from "../../src/stores/useJoinStore";
import IdentityFields from "../account/IdentityFields";
import LocationAsk from "../account/LocationAsk";
import { roleOptions } from "../account/roleOptions";
import { TilesField } from "../form";
import { Button, IconButton, Screen } from "../ui";

export default function RoleSetup() {
	const { t } = useTranslation();
	const form = useSetupForm();
	const signOut = useSignOut();
	// A user who signed up to act on a post must be a seeker, so only what that needs is asked for.
	const isOnErrand = useJoinStore(({ intent }) => intent !== null);
	const roles = roleOptions().map((role) => ({ ...role, hint: t(`account.setup.${role.value}`) }));

	return (
		<Screen
			scroll
			title={t("account.setup.title")}
			actions={
				<IconButton
					icon="log-out-outline"
					tone="secondary"
					label={t("settings.signOut")}
					onPress={signOut}
				/>
			}
			footer={
				<Button grow label={t("account.setup.submit")} busy={form.pending} onPress={form.submit} />
			}
		>
			{!isOnErrand && (
				<TilesField
					form={form}
					name="activeRole"
					label={t("account.setup.which")}
					hint={t("account.setup.later")}
					options={roles}
				/>
			)}
			<IdentityFields form={form} autoFocus={isOnErrand} />
			{!isOnErrand && <LocationAsk />}
		</Screen>
	);
}
