import { coarsePoint, PAY_TYPES, tradeItems } from "@local-part-time-job/domain";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonths } from "../../utils/text/format";
import { categoryOptions, optionsOf, periodOptions, radiusOptions } from "../../utils/text/options";
import {
	ChipsField,
	FieldFrame,
	PillsField,
	Select,
	SwitchField,
	TextField,
	WeekdaysField,
} from "../form";
import { PointField } from "../map";
import { Banner, Panel } from "../ui";
import QualificationFields from "./QualificationFields";

const EXPERIENCE_MONTHS = [0, 1, 3, 6, 12, 18, 24, 36, 60, 84, 120, 180, 240];

function WorkStep({ form }) {
	const { t } = useTranslation();
	const payType = useWatch({ control: form.control, name: "desiredPayType" });
	return (
		<>
			<ChipsField
				form={form}
				name="categories"
				label={t("people.fields.categories")}
				hint={t("people.profile.categoriesHint")}
				options={categoryOptions()}
			/>
			<ChipsField
				form={form}
				name="periods"
				label={t("people.fields.periods")}
				options={periodOptions()}
			/>
			<WeekdaysField form={form} name="availableDays" label={t("people.profile.days")} />
			<PillsField
				form={form}
				name="desiredPayType"
				label={t("people.profile.desiredPay")}
				options={optionsOf("posts.payType", PAY_TYPES)}
			/>
			<TextField
				optional
				form={form}
				name="desiredPay"
				label={t(`publishing.editor.pay.${payType}`)}
				inputMode="numeric"
			/>
			<TextField
				form={form}
				name="intro"
				label={t("people.profile.intro")}
				placeholder={t("people.profile.introPlaceholder")}
				optional
				multiline
				max={300}
			/>
		</>
	);
}

function ExperienceIn({ form, category }) {
	const { t } = useTranslation();
	const { field } = useController({ control: form.control, name: "experienceMonths" });
	const { [category]: months, ...others } = field.value;
	const label = t("people.profile.experience", { category: t(`trade.category.${category}`) });
	const options = [...new Set([...EXPERIENCE_MONTHS, months ?? 0])]
		.sort((a, b) => a - b)
		.map((value) => ({
			value,
			label: value === 0 ? t("people.profile.noExperience") : formatMonths(value),
		}));
	const choose = (value) =>
		field.onChange(value === null ? others : { ...others, [category]: value });
	return (
		<FieldFrame label={label} optional>
			<Select optional label={label} options={options} value={months} onChange={choose} />
		</FieldFrame>
	);
}

function SkillsStep({ form }) {
	const { t } = useTranslation();
	const categories = useWatch({ control: form.control, name: "categories" });
	if (categories.length === 0) return <Banner message={t("people.profile.chooseCategory")} />;
	return (
		<>
			{categories.map((category) => (
				<ExperienceIn key={category} form={form} category={category} />
			))}
			<ChipsField
				form={form}
				name="specialties"
				label={t("people.fields.specialties")}
				options={optionsOf("trade.specialty", tradeItems("specialties", categories))}
			/>
			<QualificationFields
				form={form}
				categories={categories}
				certificatesName="certificates"
				onlyWithin
			/>
		</>
	);
}

function PlaceStep({ form }) {
	const { t } = useTranslation();
	return (
		<>
			<Panel>
				<SwitchField
					form={form}
					name="visible"
					label={t("people.profile.visible")}
					hint={t("people.profile.visibleHint")}
				/>
			</Panel>
			<PointField
				form={form}
				label={t("people.profile.home")}
				hint={t("people.profile.homeHint")}
				snap={coarsePoint}
			/>
			<PillsField
				form={form}
				name="radiusKm"
				label={t("people.profile.radius")}
				options={radiusOptions()}
			/>
		</>
	);
}

export const PROFILE_STEPS = [
	{
		name: "work",
		Fields: WorkStep,
		fields: ["categories", "periods", "availableDays", "desiredPayType", "desiredPay", "intro"],
	},
	{
		name: "skills",
		Fields: SkillsStep,
		fields: [
			"experienceMonths",
			"specialties",
			"skills",
			"licences",
			"vehicles",
			"certificates",
			"healthCertificateExpiresOn",
		],
	},
	{ name: "place", Fields: PlaceStep, fields: ["visible", "lat", "lng", "radiusKm"] },
];
