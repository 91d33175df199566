import { useTranslation } from "../../src/locales/useTranslation";
import { IconButton, Panel } from "../ui";

/** One entry of a form's list, as a panel with a button that removes it. */
export default function RemovablePanel({ title, icon, onRemove, children }) {
	const { t } = useTranslation();
	const removal = (
		<IconButton
			icon="trash-outline"
			tone="secondary"
			label={t("common.remove", { label: title })}
			onPress={onRemove}
		/>
	);
	return (
		<Panel title={title} icon={icon} action={removal}>
			{children}
		</Panel>
	);
}
