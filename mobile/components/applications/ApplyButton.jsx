import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { appliedLook } from "../../utils/text/peopleText";
import { Button } from "../ui";

/**
 * The main button on a post's screen, which opens the application form unless the post is closed.
 * If the seeker has already applied, it shows that application's `standing` instead.
 */
export default function ApplyButton({ post, standing }) {
	const { t } = useTranslation();
	const navigation = useNavigation();

	if (standing) {
		return (
			<Button
				grow
				kind="quiet"
				{...appliedLook(standing)}
				onPress={() => showToast("info", t("people.apply.already"))}
			/>
		);
	}
	const isOpen = post.status === "open";
	return (
		<Button
			grow
			label={isOpen ? t("people.apply.action") : t("people.closed")}
			disabled={!isOpen}
			onPress={() => navigation.navigate("Apply", { id: post.id })}
		/>
	);
}
