import { totalMonths } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatMonths } from "../../utils/text/format";
import { Photo } from "../photos";
import { Avatar, Stack, Text } from "../ui";

/** A resume's total experience and its count of certificates. */
export function summariseResume(t, resume) {
	const { experiences, certifications } = resume;
	const summary = [
		experiences.length > 0
			? t("people.resume.total", { span: formatMonths(totalMonths(experiences)) })
			: t("people.resume.noExperience"),
		certifications.length > 0 && t("people.resume.certificates", { count: certifications.length }),
	];
	return summary.filter(Boolean).join(" · ");
}

/** A resume in one line: its photo, title and total experience, then `end`. */
export default function ResumeHeading({ resume, end }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Stack row>
			{resume.photoUrl ? (
				<Photo url={resume.photoUrl} icon="person" style={styles.photo} />
			) : (
				<Avatar icon="document-text" hue="sky" />
			)}
			<Stack grow gap="xxs">
				<Text variant="label">{resume.title}</Text>
				<Text variant="caption" tone="secondary">
					{summariseResume(t, resume)}
				</Text>
			</Stack>
			{end}
		</Stack>
	);
}

const useStyles = makeStyles(({ radius, size }) => ({
	photo: { width: size.avatar, height: size.avatar, borderRadius: radius.full },
}));
