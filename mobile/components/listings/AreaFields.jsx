import { AREA_UNITS, convertTypedArea, readArea } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { optionsOf } from "../../utils/text/options";
import { formatArea } from "../../utils/text/listingText";
import { PillsField, TextField } from "../form";
import { Stack } from "../ui";

/**
 * Draws area `fields`, each `{ form, name, label }`, beneath one shared choice of unit. The hint
 * under each field repeats its value in both ㎡ and pyeong.
 */
export default function AreaFields({ form, fields }) {
	const { t } = useTranslation();
	const [unit, ...typed] = useWatch({
		control: form.control,
		name: ["areaUnit", ...fields.map(({ name }) => name)],
	});
	const areas = typed.map((text) => readArea(text, unit));
	function convertTo(newUnit) {
		for (const [index, { name }] of fields.entries())
			form.setValue(name, convertTypedArea(typed[index], unit, newUnit));
	}
	return (
		<>
			<PillsField
				form={form}
				name="areaUnit"
				label={t("listings.field.areaUnit")}
				options={optionsOf("listings.unit", AREA_UNITS)}
				onPick={convertTo}
			/>
			<Stack row align="flex-start">
				{fields.map((field, index) => (
					<TextField
						key={field.name}
						grow
						inputMode="decimal"
						placeholder={t(`listings.unit.${unit}`)}
						hint={areas[index] ? `= ${formatArea(areas[index])}` : undefined}
						{...field}
					/>
				))}
			</Stack>
		</>
	);
}
