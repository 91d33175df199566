import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { listLabels } from "../../utils/text/peopleText";
import { Photo } from "../photos";
import { Dialog, Fact, Fold, Stack } from "../ui";
import Experiences from "./Experiences";
import ProfileDetails from "./ProfileDetails";
import Qualifications from "./Qualifications";
import Quote from "./Quote";
import ResumeHeading from "./ResumeHeading";

/**
 * Shows the whole resume that was sent with an application, beneath `children`. Other props go to
 * the Dialog.
 */
export default function SentResume({ application, children, ...dialog }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { resume, note, profile, displayName } = application;
	return (
		<Dialog sheet title={t("people.resume.of", { name: displayName })} {...dialog}>
			{children}
			{resume.photoUrl && (
				<Photo url={resume.photoUrl} label={displayName} icon="person" style={styles.portrait} />
			)}
			<ResumeHeading resume={{ ...resume, photoUrl: null }} />
			<Quote text={note} />
			<Stack gap="xs">
				{resume.categories?.length > 0 && (
					<Fact icon="flag-outline">
						{t("people.resumes.trades")}: {listLabels("trade.category", resume.categories)}
					</Fact>
				)}
				<Experiences experiences={resume.experiences} />
				<Qualifications record={resume} certificates={resume.certifications} />
			</Stack>
			{profile && (
				<Fold label={t("people.resume.profile")} icon="person-outline">
					<ProfileDetails profile={profile} />
				</Fold>
			)}
		</Dialog>
	);
}

const useStyles = makeStyles(({ radius, size }) => ({
	portrait: { width: size.photo, height: size.photo, alignSelf: "center", borderRadius: radius.lg },
}));
