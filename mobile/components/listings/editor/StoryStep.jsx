import { MAX_LISTING_DESCRIPTION, MAX_LISTING_PHOTOS } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { TextField } from "../../form";
import { PhotosField } from "../../photos";
import { Banner } from "../../ui";
import SecretsWarning from "./SecretsWarning";
import { useListingField } from "./useListingField";

export default function StoryStep({ form, uploads }) {
	const { t } = useTranslation();
	const field = useListingField(form);
	return (
		<>
			{form.getValues("confidential") ? (
				<Banner hue="violet" icon="lock-closed" message={t("listings.editor.goesConfidential")} />
			) : (
				<Banner hue="sky" icon="eye" message={t("listings.editor.goesPublic")} />
			)}
			<PhotosField
				optional
				{...field("photoUrls")}
				{...uploads}
				purpose="premises"
				max={MAX_LISTING_PHOTOS}
			/>
			<TextField
				optional
				multiline
				{...field("description")}
				max={MAX_LISTING_DESCRIPTION}
				placeholder={t("listings.editor.descriptionExample")}
			/>
			<SecretsWarning form={form} name="description" />
		</>
	);
}
