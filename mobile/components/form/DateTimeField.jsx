import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton, Stack } from "../ui";
import DateTimeInput from "./DateTimeInput";
import FieldFrame from "./FieldFrame";

/** `mode` is "date" (YYYY-MM-DD) or "time" (HH:MM). `onPick(value)` runs after a change. */
export default function DateTimeField({ form, name, mode, onPick, ...frame }) {
	const { t } = useTranslation();
	const {
		field,
		fieldState: { error },
	} = useController({ control: form.control, name });
	function pick(value) {
		field.onChange(value);
		onPick?.(value);
	}
	return (
		<FieldFrame {...frame} error={error}>
			<Stack row gap="xs">
				<Stack grow>
					<DateTimeInput
						mode={mode}
						label={frame.label}
						value={field.value}
						onChange={pick}
						invalid={Boolean(error)}
					/>
				</Stack>
				{frame.optional && field.value ? (
					<IconButton
						icon="close-circle"
						tone="secondary"
						label={t("common.clear", { label: frame.label })}
						onPress={() => pick(null)}
					/>
				) : null}
			</Stack>
		</FieldFrame>
	);
}
