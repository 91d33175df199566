import { useWatch } from "react-hook-form";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Stack, View } from "../ui";
import DateTimeField from "./DateTimeField";

/** A form's `startTime` and `endTime`. */
export default function ShiftFields({ form, onPick }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [start, end] = useWatch({ control: form.control, name: ["startTime", "endTime"] });
	const hints = { endTime: end && end < start ? t("publishing.editor.nextDay") : undefined };
	return (
		<Stack row wrap align="flex-start">
			{["startTime", "endTime"].map((name) => (
				<View key={name} style={styles.time}>
					<DateTimeField
						{...{ form, name, onPick }}
						mode="time"
						label={t(`posts.field.${name}`)}
						hint={hints[name]}
					/>
				</View>
			))}
		</Stack>
	);
}

const useStyles = makeStyles(({ type }) => ({
	// The two fields sit side by side as long as each has room for "06:00 PM" and the picker's icon.
	time: { flex: 1, minWidth: 8 * type.input.fontSize },
}));
