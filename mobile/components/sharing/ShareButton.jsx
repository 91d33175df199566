import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, IconButton } from "../ui";
import ShareDialog from "./ShareDialog";

/**
 * Opens the dialog for sharing a `post` or a `shop`. It is only an icon unless it has a `label`.
 */
export default function ShareButton({ label, ...shared }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	const Control = label ? Button : IconButton;
	return (
		<>
			<Control
				icon="share-social-outline"
				label={label ?? t("finding.share.title")}
				onPress={() => setOpen(true)}
			/>
			{isOpen && <ShareDialog {...shared} onClose={() => setOpen(false)} />}
		</>
	);
}
