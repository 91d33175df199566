import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";

/**
 * Shows the owner's next steps with a post as buttons. The one that opens the screen named by
 * `main` is the primary button.
 */
export default function PostActions({ post: { id, status, held }, main }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const link = (label, screen, params) => (
		<Button
			grow
			kind={screen === main ? "primary" : "quiet"}
			label={label}
			onPress={() => navigation.navigate(screen, params)}
		/>
	);

	if (status === "draft") return link(t("publishing.resumeDraft"), "PostEditor", { id });
	if (held) return link(t("publishing.applicants"), "Applicants", { id });
	return (
		<>
			{status === "open"
				? link(t("publishing.recommended"), "Recommended", { id })
				: link(t("publishing.again"), "PostEditor", { from: id })}
			{link(t("publishing.applicants"), "Applicants", { id })}
		</>
	);
}
