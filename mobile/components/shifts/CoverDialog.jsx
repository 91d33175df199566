import { COVER_GROUPS } from "@local-part-time-job/domain";
import { useController } from "react-hook-form";
import { useCoverForm } from "../../hooks/shifts/useOwnerActions";
import { useCoverPreview } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWage } from "../../utils/text/postText";
import { formatShiftTime } from "../../utils/text/shiftText";
import { FormDialog, TextField } from "../form";
import { QueryView } from "../shared";
import { CheckRow, Fact, Stack, Text } from "../ui";

function Choices({ form, preview }) {
	const { t } = useTranslation();
	const { value: chosen, onChange } = useController({
		control: form.control,
		name: "groups",
	}).field;
	const groups = COVER_GROUPS.filter((group) => preview.counts[group] > 0);
	const toggle = (group) => (isOn) =>
		onChange(isOn ? [...chosen, group] : chosen.filter((other) => other !== group));
	return (
		<Stack>
			<Stack gap="xs">
				<Text variant="heading">{formatShiftTime(preview)}</Text>
				<Fact strong icon="cash-outline">
					{formatWage(preview)}
				</Fact>
			</Stack>
			<Text tone="secondary">
				{t(groups.length > 0 ? "shifts.cover.hint" : "shifts.cover.nobody")}
			</Text>
			{groups.map((group) => (
				<CheckRow
					key={group}
					label={t(`shifts.cover.${group}`, { people: preview.counts[group] })}
					value={chosen.includes(group)}
					onChange={toggle(group)}
				/>
			))}
			{groups.length > 0 && (
				<TextField
					form={form}
					name="message"
					label={t("shifts.field.message")}
					max={300}
					multiline
				/>
			)}
		</Stack>
	);
}

export default function CoverDialog({ shift, onClose }) {
	const { t } = useTranslation();
	const form = useCoverForm(shift, onClose);
	const query = useCoverPreview(shift.id);
	return (
		<FormDialog
			form={form}
			title={t("shifts.cover.action")}
			submitLabel={t("shifts.cover.submit")}
			precious="message"
			disabled={!query.data}
			onClose={onClose}
		>
			<QueryView query={query}>{(preview) => <Choices form={form} preview={preview} />}</QueryView>
		</FormDialog>
	);
}
