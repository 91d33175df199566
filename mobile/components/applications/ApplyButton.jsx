import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMyApplicationTo } from "../../hooks/applications/useApplications";
import { showToast } from "../../src/stores/useToastStore";
import { appliedLook } from "../../utils/text/peopleText";
import { Button } from "../ui";

/** A job's main action: it opens the resume picker, or says why it will not. */
export default function ApplyButton({ post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: application } = useMyApplicationTo(post.id);

	if (application) {
		return (
			<Button
				grow
				kind="quiet"
				{...appliedLook(application.status)}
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
