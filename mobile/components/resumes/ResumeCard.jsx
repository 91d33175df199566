import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useDeleteResume } from "../../hooks/talent/useResumes";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { Button, Card, IconButton, Text } from "../ui";
import Experiences from "../people/Experiences";
import ResumeHeading from "../people/ResumeHeading";

function ResumeCard({ item: resume }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const removal = useDeleteResume(resume);
	const edit = () => navigation.navigate("ResumeEditor", { id: resume.id });
	const actions = (
		<>
			<Text variant="caption" tone="secondary" grow>
				{t("people.resumes.updated", { when: formatWhen(resume.updatedAt) })}
			</Text>
			<IconButton
				icon="trash-outline"
				tone="error"
				label={t("common.delete")}
				disabled={removal.pending}
				onPress={removal.run}
			/>
			<Button kind="quiet" icon="create-outline" label={t("common.edit")} onPress={edit} />
		</>
	);
	return (
		<Card hue="sky" onPress={edit} actions={actions}>
			<ResumeHeading resume={resume} />
			<Experiences experiences={resume.experiences} most={3} />
		</Card>
	);
}

export default memo(ResumeCard);
