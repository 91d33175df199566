import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBlock } from "../../hooks/safety/useSafety";
import { useUser } from "../../src/stores/useSessionStore";
import { Dialog, IconButton, Row, SharedWindow } from "../ui";
import ReportDialog from "./ReportDialog";

/**
 * A block hides the content of these screens. The screens beneath them may show the same person's
 * content too.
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
 * An icon button that reports `target`, a `{ type, id }`, and blocks its author, `userId`. It is
 * absent from one's own content. `onBlock` replaces the plain block, question and all; with neither
 * prop the button only reports.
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
