import { MAX_LISTING_TITLE } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { SwitchField, TextField } from "../../form";
import { PointField } from "../../map";
import { Panel } from "../../ui";
import SecretsWarning from "./SecretsWarning";
import ShopChips from "./ShopChips";
import { useListingField } from "./useListingField";

export default function PlaceStep({ form }) {
	const { t } = useTranslation();
	const field = useListingField(form);
	return (
		<>
			<Panel>
				<SwitchField {...field("confidential")} hint={t("listings.editor.confidentialHint")} />
			</Panel>
			<TextField
				{...field("title")}
				max={MAX_LISTING_TITLE}
				placeholder={t("listings.editor.titleExample")}
			/>
			<SecretsWarning form={form} name="title" />
			<ShopChips form={form} />
			<TextField {...field("addressText")} />
			<PointField form={form} label={t("listings.field.point")} />
		</>
	);
}
