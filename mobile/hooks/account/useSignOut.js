import { signOut } from "../../services/signOutService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { useOutboxStore } from "../../src/stores/useOutboxStore";

/**
 * Returns a function that signs out. It asks first if there are unsent messages, which would be
 * lost.
 */
export function useSignOut() {
	const { t } = useTranslation();
	return async () => {
		const count = useOutboxStore.getState().unsent.length;
		const question = {
			title: t("chat.signOut.title", { count }),
			message: t("chat.signOut.message"),
			confirmLabel: t("chat.signOut.confirm"),
			destructive: true,
		};
		if (count === 0 || (await confirm(question))) await signOut();
	};
}
