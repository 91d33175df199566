import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useBlock } from "../../hooks/safety/useSafety";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { Dialog, IconButton, Row, SharedWindow } from "../ui";
import ReportDialog from "./ReportDialog";

/**
 * Blocking a user hides their records of these types, so the app goes back to the tabs afterwards.
 * Going back only one screen could land on another of that user's records.
 */
const HIDDEN_BY_A_BLOCK = ["shop", "post", "premises"];

function Choices({ target, userId, onBlock, onClose }) {
	const { t } = useTranslation();
	const [isReporting, setReporting] = useState(false);
	const navigation = useNavigation();
	const plainBlock = useBlock(
		userId,
		() => HIDDEN_BY_A_BLOCK.includes(target.type) && navigation.popToTop(),
	);

	async function block() {
		await (onBlock ?? plainBlock.run)();
		onClose();
	}

	if (isReporting) return <ReportDialog target={target} onClose={onClose} />;
	return (
		<Dialog sheet title={t("safety.menu")} onClose={onClose}>
			<Row
				icon="flag-outline"
				label={t("safety.report.action")}
				hint={t("safety.report.hint")}
				onPress={() => setReporting(true)}
			/>
			<Row
				icon="ban-outline"
				tone="error"
				label={t("safety.block.action")}
				hint={t("safety.block.hint")}
				disabled={plainBlock.pending}
				onPress={block}
			/>
		</Dialog>
	);
}

/**
 * An icon button for reporting `target`, a `{ type, id }`, and blocking its author, `userId`. It is
 * not drawn on the user's own content. `onBlock` replaces the usual block, including its
 * confirmation. With neither `userId` nor `onBlock`, the button only reports.
 */
export default function SafetyMenu({ target, userId, onBlock }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	if (useUser()?.id === userId) return null;

	const canBlock = Boolean(userId ?? onBlock);
	const Opened = canBlock ? Choices : ReportDialog;
	return (
		<>
			<IconButton
				icon={canBlock ? "ellipsis-horizontal" : "flag-outline"}
				tone="secondary"
				label={canBlock ? t("safety.menu") : t("safety.report.action")}
				onPress={() => setOpen(true)}
			/>
			{isOpen && (
				<SharedWindow>
					<Opened {...{ target, userId, onBlock }} onClose={() => setOpen(false)} />
				</SharedWindow>
			)}
		</>
	);
}
