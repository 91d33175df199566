import { useController } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Icon, Stack, Tappable } from "../ui";
import ResumeHeading from "../people/ResumeHeading";

/** Sets the form's `resumeId` to one of `resumes`. */
export default function ResumeChoices({ form, resumes }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { field } = useController({ control: form.control, name: "resumeId" });
	return (
		<Stack gap="sm" role="radiogroup" aria-label={t("people.resumes.title")}>
			{resumes.map((resume) => {
				const isChosen = resume.id === field.value;
				const mark = isChosen ? (
					<Icon name="checkmark-circle" size="lg" tone="accent" />
				) : (
					<Icon name="ellipse-outline" size="lg" />
				);
				return (
					<Tappable
						key={resume.id}
						role="radio"
						label={resume.title}
						aria-checked={isChosen}
						onPress={() => field.onChange(resume.id)}
						style={[styles.choice, isChosen && styles.chosen]}
					>
						<ResumeHeading resume={resume} end={mark} />
					</Tappable>
				);
			})}
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, hues, radius, size, space }) => ({
	choice: {
		padding: space.md,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	chosen: { borderColor: hues.amber.solid, backgroundColor: hues.amber.tint },
}));
