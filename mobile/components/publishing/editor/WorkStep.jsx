import { CATALOGUE } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { categoryOptions, optionsOf } from "../../../utils/text/options";
import { ChipsField, PickerField, TextField } from "../../form";
import ShopField from "./ShopField";
import WordingNote from "./WordingNote";

export default function WorkStep({ editor }) {
	const { t } = useTranslation();
	const { form, values, followTrade } = editor;
	return (
		<>
			<ShopField editor={editor} />
			<PickerField
				form={form}
				name="category"
				label={t("posts.field.category")}
				options={categoryOptions()}
				onPick={followTrade}
			/>
			<ChipsField
				single
				optional
				form={form}
				name="specialty"
				label={t("posts.field.specialty")}
				options={optionsOf("trade.specialty", CATALOGUE[values.category].specialties)}
				onPick={followTrade}
			/>
			<TextField form={form} name="title" label={t("posts.field.title")} max={50} />
			<TextField
				multiline
				optional
				form={form}
				name="description"
				label={t("posts.field.description")}
				placeholder={t("publishing.editor.descriptionExample")}
				max={1000}
			/>
			<WordingNote values={values} />
		</>
	);
}
