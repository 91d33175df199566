import { resumeRecord } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useResumes } from "../../../hooks/useResumes";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useTalentProfile } from "../../../hooks/useTalent";
import { changeResume, createResume } from "../../../services/resumeService";
import { FormScreen, TextField } from "../../form";
import ExperienceFields from "../../resumes/ExperienceFields";
import QualificationFields from "../../resumes/QualificationFields";
import { PhotosField } from "../../photos";
import { QueryScreen } from "../../shared";
import { EmptyState, Panel, Screen } from "../../ui";

/** A new resume starts from what her profile already says. */
const blankResume = (profile) => ({
	title: "",
	photoUrl: null,
	experiences: [],
	certifications: profile?.certificates ?? [],
	skills: profile?.skills ?? [],
	licences: profile?.licences ?? [],
	vehicles: profile?.vehicles ?? [],
	healthCertificateExpiresOn: profile?.healthCertificateExpiresOn ?? null,
});

function ResumeForm({ title, resume, profile }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const form = useSchemaForm({
		schema: resumeRecord.create,
		defaultValues: resume ?? blankResume(profile),
		save: (values) => (resume ? changeResume(resume.id, values) : createResume(values)),
		success: t("common.saved"),
		onDone: navigation.goBack,
	});
	const experiences = useWatch({ control: form.control, name: "experiences" });
	const categories = [
		...(profile?.categories ?? []),
		...experiences.flatMap(({ category }) => category ?? []),
	];

	return (
		<FormScreen form={form} title={title}>
			<TextField
				form={form}
				name="title"
				label={t("people.resumes.name")}
				placeholder={t("people.resumes.namePlaceholder")}
				max={40}
			/>
			<PhotosField
				form={form}
				name="photoUrl"
				purpose="resume"
				single
				max={1}
				optional
				label={t("people.resumes.photo")}
				hint={t("people.resumes.photoHint")}
			/>
			<ExperienceFields form={form} category={categories[0]} />
			<Panel title={t("people.resumes.qualifications")} icon="ribbon" gap="lg">
				<QualificationFields
					form={form}
					categories={categories}
					certificatesName="certifications"
				/>
			</Panel>
		</FormScreen>
	);
}

export default function ResumeEditor({ route }) {
	const { t } = useTranslation();
	const id = route.params?.id;
	const resumes = useResumes();
	const profile = useTalentProfile();
	const resume = resumes.data?.find((held) => held.id === id);
	const title = id ? t("people.resumes.edit") : t("people.resumes.new");

	return (
		<QueryScreen query={id ? resumes : profile} title={title}>
			{() =>
				id && !resume ? (
					<Screen scroll title={title}>
						<EmptyState icon="eye-off-outline" title={t("people.resumes.gone")} />
					</Screen>
				) : (
					<ResumeForm title={title} resume={resume} profile={profile.data} />
				)
			}
		</QueryScreen>
	);
}
