import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useDeleteResume } from "../../hooks/talent/useResumes";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { Card, Icon, IconButton, Text } from "../ui";
import Experiences from "../people/Experiences";
import ResumeHeading from "../people/ResumeHeading";

function ResumeCard({ item: resume }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const removal = useDeleteResume(resume);
	const edit = () => navigation.navigate("ResumeEditor", { id: resume.id });
	const remove = (
		<IconButton
			icon="trash-outline"
			tone="secondary"
			label={t("common.delete")}
			disabled={removal.pending}
			onPress={removal.run}
		/>
	);
	return (
		<Card hue="sky" onPress={edit} corner={remove}>
			<ResumeHeading resume={resume} end={<Icon name="chevron-forward" />} />
			<Experiences experiences={resume.experiences} most={3} />
			<Text variant="caption" tone="muted">
				{t("people.resumes.updated", { when: formatWhen(resume.updatedAt) })}
			</Text>
		</Card>
	);
}

export default memo(ResumeCard);
