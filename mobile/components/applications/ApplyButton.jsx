import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { showToast } from "../../src/stores/useToastStore";
import { appliedLook } from "../../utils/text/peopleText";
import { Button } from "../ui";

/**
 * A post's main action: it opens the resume picker, or says why it will not. `standing` is that of
 * an application already sent.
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
