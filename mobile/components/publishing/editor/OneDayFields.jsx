import { addDays } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDay, today } from "../../../utils/text/format";
import { DateTimeField } from "../../form";
import { Chips, Stack } from "../../ui";

const DAYS_OFFERED = 7;

/** The date of a one-day job: a chip for each of the next days, and a picker for any other. */
export default function OneDayFields({ editor: { form, values, chooseDay } }) {
	const { t } = useTranslation();
	const names = [t("common.date.today"), t("publishing.editor.tomorrow")];
	const options = Array.from({ length: DAYS_OFFERED }, (_, ahead) => {
		const value = addDays(today(), ahead);
		return { value, label: names[ahead] ?? formatDay(value) };
	});
	return (
		<Stack gap="xs">
			<DateTimeField
				form={form}
				name="startDate"
				mode="date"
				label={t("posts.field.date")}
				onPick={chooseDay}
			/>
			<Chips
				single
				scroll
				label={t("publishing.editor.nextDays")}
				options={options}
				value={values.startDate}
				onChange={(date) => chooseDay(date ?? values.startDate)}
			/>
		</Stack>
	);
}
