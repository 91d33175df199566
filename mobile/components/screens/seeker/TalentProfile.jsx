import { DEFAULT_RADIUS_KM, detailsWithin, profileRecord } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { z } from "zod";
import { useFresh } from "../../../hooks/shared/useFresh";
import { useEditorForm } from "../../../hooks/shared/useEditorForm";
import { useSteps } from "../../../hooks/shared/useSteps";
import { useTalentProfile } from "../../../hooks/talent/useTalent";
import { fetchTalentProfileToEdit, saveTalentProfile } from "../../../services/talentService";
import { useTranslation } from "../../../src/locales/useTranslation";
import { showToast } from "../../../src/stores/useToastStore";
import SeekersOnly from "../../applications/SeekersOnly";
import { FormScreen, StepsFooter } from "../../form";
import { PROFILE_STEPS } from "../../resumes/ProfileSteps";
import { QueryScreen } from "../../shared";
import { Stepper } from "../../ui";

const BLANK = {
	categories: [],
	periods: [],
	availableDays: [],
	desiredPayType: "hourly",
	desiredPay: null,
	intro: "",
	experienceMonths: {},
	specialties: [],
	skills: [],
	licences: [],
	vehicles: [],
	certificates: [],
	healthCertificateExpiresOn: null,
	visible: false,
	radiusKm: DEFAULT_RADIUS_KM,
};

/**
 * The form keeps an unticked category's details until it is saved, so ticking it again restores
 * them.
 */
const schema = z.preprocess(
	(values) => ({ ...values, ...detailsWithin(values.categories, values) }),
	profileRecord.create,
);

function ProfileForm({ profile }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const steps = useSteps(PROFILE_STEPS);
	const form = useEditorForm({
		schema,
		defaultValues: { ...BLANK, ...profile },
		changes: ["profile"],
		record: profile,
		read: fetchTalentProfileToEdit,
		create: (fields) => saveTalentProfile(fields),
		change: (id, changes, version) => saveTalentProfile(changes, version),
		onInvalid: steps.showFaults,
		onDone({ visible }) {
			showToast(
				"success",
				visible ? t("people.profile.savedVisible") : t("people.profile.savedHidden"),
			);
			navigation.goBack();
		},
	});
	const { errors } = useFormState({ control: form.control });
	const { Fields } = PROFILE_STEPS[steps.current];

	const stepper = (
		<Stepper
			labels={PROFILE_STEPS.map(({ name }) => t(`people.profile.steps.${name}`))}
			current={steps.current}
			faulty={steps.stepsHolding(Object.keys(errors))}
			onChange={steps.goTo}
		/>
	);
	return (
		<FormScreen
			form={form}
			title={t("people.profile.title")}
			top={stepper}
			footer={<StepsFooter form={form} steps={steps} isNew={!profile} />}
			scrollKey={steps.current}
		>
			<Fields form={form} />
		</FormScreen>
	);
}

export default function TalentProfile() {
	const { t } = useTranslation();
	return (
		<SeekersOnly title={t("people.profile.title")}>
			<QueryScreen query={useFresh(useTalentProfile())} title={t("people.profile.title")}>
				{(profile) => <ProfileForm profile={profile} />}
			</QueryScreen>
		</SeekersOnly>
	);
}
