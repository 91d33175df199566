import { useSavedMark } from "../../hooks/hiring/useCandidates";
import { useTranslation } from "../../src/locales/useTranslation";
import { IconButton } from "../ui";

export default function SaveCandidateButton({ seekerId }) {
	const { t } = useTranslation();
	const { isSaved, toggle } = useSavedMark(seekerId);
	return (
		<IconButton
			icon={isSaved ? "bookmark" : "bookmark-outline"}
			tone={isSaved ? "accent" : "secondary"}
			label={isSaved ? t("hiring.candidates.forget") : t("hiring.candidates.save")}
			disabled={toggle.pending}
			onPress={toggle.run}
		/>
	);
}
