import { DEFAULT_RADIUS_KM, profileRecord } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useSteps } from "../../../hooks/useSteps";
import { useTalentProfile } from "../../../hooks/useTalent";
import { saveTalentProfile } from "../../../services/talentService";
import { showToast } from "../../../src/stores/useToastStore";
import SeekersOnly from "../../applications/SeekersOnly";
import { FormScreen } from "../../form";
import { PROFILE_STEPS } from "../../resumes/ProfileSteps";
import { QueryScreen } from "../../shared";
import { Button, Stepper } from "../../ui";

const BLANK = {
	categories: [],
	periods: [],
	availableDays: [],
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

function ProfileForm({ profile }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const steps = useSteps(PROFILE_STEPS);
	const form = useSchemaForm({
		schema: profileRecord.create,
		defaultValues: profile ?? BLANK,
		save: saveTalentProfile,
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
	const { Fields, fields } = PROFILE_STEPS[steps.current];
	// A first profile is walked through to its end; a later change can be saved from any step.
	const canSave = Boolean(profile) || steps.isLast;

	async function next() {
		if (canSave || (await form.trigger(fields))) steps.goTo(steps.current + 1);
		else showToast("error", t("common.checkFields"));
	}

	const footer = (
		<>
			{steps.current > 0 && (
				<Button
					kind="quiet"
					label={t("common.previous")}
					onPress={() => steps.goTo(steps.current - 1)}
				/>
			)}
			{!steps.isLast && (
				<Button grow kind={canSave ? "quiet" : "primary"} label={t("common.next")} onPress={next} />
			)}
			{canSave && (
				<Button grow label={t("common.save")} busy={form.pending} onPress={form.submit} />
			)}
		</>
	);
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
			footer={footer}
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
			<QueryScreen query={useTalentProfile()} title={t("people.profile.title")}>
				{(profile) => <ProfileForm profile={profile} />}
			</QueryScreen>
		</SeekersOnly>
	);
}
