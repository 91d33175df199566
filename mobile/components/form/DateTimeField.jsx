import { useTranslation } from "../../src/locales/useTranslation";
import { IconButton, Stack } from "../ui";
import DateTimeInput from "./DateTimeInput";
import FieldFrame from "./FieldFrame";
import { useField } from "./useField";

/** `mode` is "date" (YYYY-MM-DD) or "time" (HH:MM). */
export default function DateTimeField({ form, name, mode, onPick, ...frame }) {
	const { t } = useTranslation();
	const { value, onChange, error } = useField(form, name, onPick);
	return (
		<FieldFrame {...frame} error={error}>
			<Stack row gap="xs">
				<Stack grow>
					<DateTimeInput
						mode={mode}
						label={frame.label}
						value={value}
						onChange={onChange}
						invalid={Boolean(error)}
					/>
				</Stack>
				{frame.optional && value ? (
					<IconButton
						icon="close-circle"
						tone="secondary"
						label={t("common.clear", { label: frame.label })}
						onPress={() => onChange(null)}
					/>
				) : null}
			</Stack>
		</FieldFrame>
	);
}
