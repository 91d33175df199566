import { useAction } from "../../hooks/shared/useAction";
import { changeAccount } from "../../services/accountService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { Button, EmptyState, Screen } from "../ui";

/** Wraps a form that only seekers may send. A user without that role is first offered it. */
export default function SeekersOnly({ title, children }) {
	const { t } = useTranslation();
	const roles = useUser()?.roles;
	const change = useAction(() => changeAccount({ activeRole: "seeker" }), { changes: ["account"] });
	if (roles?.includes("seeker")) return children;
	return (
		<Screen scroll title={title}>
			<EmptyState
				icon="swap-horizontal"
				title={t("people.seekersOnly.title")}
				hint={t("people.seekersOnly.hint")}
			>
				<Button label={t("people.seekersOnly.action")} busy={change.pending} onPress={change.run} />
			</EmptyState>
		</Screen>
	);
}
