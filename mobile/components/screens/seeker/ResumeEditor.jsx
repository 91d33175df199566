import { CATEGORIES, resumeRecord } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useFresh } from "../../../hooks/shared/useFresh";
import { listResumeFirst, useResumes } from "../../../hooks/talent/useResumes";
import { useEditorForm } from "../../../hooks/shared/useEditorForm";
import { useTalentProfile } from "../../../hooks/talent/useTalent";
import { changeResume, createResume, fetchResumeToEdit } from "../../../services/resumeService";
import { useTranslation } from "../../../src/locales/useTranslation";
import { FormScreen, TextField } from "../../form";
import ExperienceFields from "../../resumes/ExperienceFields";
import ResumeQualifications from "../../resumes/ResumeQualifications";
import { PhotosField } from "../../photos";
import { QueryScreen } from "../../shared";
import { EmptyState, Screen } from "../../ui";

/** A new resume starts from what the seeker's profile already says. */
const blankResume = (profile) => ({
	title: "",
	photoUrl: null,
	categories: profile?.categories ?? [],
	experiences: [],
	certifications: profile?.certificates ?? [],
	skills: profile?.skills ?? [],
	licences: profile?.licences ?? [],
	vehicles: profile?.vehicles ?? [],
	healthCertificateExpiresOn: profile?.healthCertificateExpiresOn ?? null,
});

function ResumeForm({ title, resume, profile, category }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const form = useEditorForm({
		schema: resumeRecord.create,
		defaultValues: resume ?? blankResume(profile),
		changes: ["resumes"],
		record: resume,
		read: () => fetchResumeToEdit(resume.id),
		create: createResume,
		change: changeResume,
		success: t("common.saved"),
		onDone(saved) {
			listResumeFirst(saved);
			navigation.goBack();
		},
	});
	const experiences = useWatch({ control: form.control, name: "experiences" });
	const trades = [category, experiences.map((job) => job.category)];
	const categories = [...new Set(trades.flat().filter(Boolean))];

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
			<ExperienceFields form={form} />
			<ResumeQualifications form={form} suggested={categories} />
		</FormScreen>
	);
}

/** The `category` param is the trade of the post that a new resume is being written for. */
export default function ResumeEditor({ route }) {
	const { t } = useTranslation();
	const { id, category } = route.params ?? {};
	const resumes = useFresh(useResumes());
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
					<ResumeForm
						title={title}
						resume={resume}
						profile={profile.data}
						category={CATEGORIES.find((known) => known === category)}
					/>
				)
			}
		</QueryScreen>
	);
}
