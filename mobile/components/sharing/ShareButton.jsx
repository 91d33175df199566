import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { IconButton, Row } from "../ui";
import ShareDialog from "./ShareDialog";

/**
 * Opens the dialog for sharing a `post` or a `shop`. It is an icon, or with a `label` a row.
 */
export default function ShareButton({ label, hint, ...shared }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	const Control = label ? Row : IconButton;
	return (
		<>
			<Control
				icon="share-social-outline"
				label={label ?? t("finding.share.title")}
				hint={hint}
				onPress={() => setOpen(true)}
			/>
			{isOpen && <ShareDialog {...shared} onClose={() => setOpen(false)} />}
		</>
	);
}
