import { useState } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../src/styles/theming";
import { Photo } from "../photos";
import { Dialog, Icon, Panel, Stack, Tappable } from "../ui";
import Experiences from "./Experiences";
import ProfileDetails from "./ProfileDetails";
import Qualifications from "./Qualifications";
import Quote from "./Quote";
import ResumeHeading from "./ResumeHeading";

export function WholeResume({ application, onClose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { resume, note, profile, displayName } = application;
	return (
		<Dialog sheet title={t("people.resume.of", { name: displayName })} onClose={onClose}>
			{resume.photoUrl && (
				<Photo url={resume.photoUrl} label={displayName} icon="person" style={styles.portrait} />
			)}
			<ResumeHeading resume={{ ...resume, photoUrl: null }} />
			<Quote text={note} />
			<Stack gap="xs">
				<Experiences experiences={resume.experiences} />
				<Qualifications record={resume} certificates={resume.certifications} />
			</Stack>
			{profile && (
				<Panel title={t("people.resume.profile")} icon="person">
					<ProfileDetails profile={profile} />
				</Panel>
			)}
		</Dialog>
	);
}

/** The resume that an application carries, in brief above `children`. A tap opens all of it. */
export default function SentResume({ application, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isOpen, setOpen] = useState(false);
	const { resume } = application;
	return (
		<>
			<Tappable
				label={t("people.resume.open", { title: resume.title })}
				onPress={() => setOpen(true)}
				style={styles.brief}
			>
				<ResumeHeading resume={resume} end={<Icon name="chevron-forward" />} />
				{children}
			</Tappable>
			{isOpen && <WholeResume application={application} onClose={() => setOpen(false)} />}
		</>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	brief: {
		gap: space.sm,
		padding: space.md,
		borderRadius: radius.lg,
		backgroundColor: colors.raised,
	},
	portrait: { width: size.photo, height: size.photo, alignSelf: "center", borderRadius: radius.lg },
}));
