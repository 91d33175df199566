import { formatKorean, koreanInstant } from "@local-part-time-job/domain";
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useTheme } from "../../src/styles/theming";
import { formatDay, today } from "../../utils/format";
import { Button, Dialog } from "../ui";
import FieldButton from "./FieldButton";

const MODES = {
	date: {
		icon: "calendar-outline",
		format: "YYYY-MM-DD",
		show: formatDay,
		instant: (date) => koreanInstant(date || today()),
	},
	time: {
		icon: "time-outline",
		format: "HH:mm",
		show: String,
		instant: (time) => koreanInstant(today(), time || "09:00"),
	},
};

/** The platform's date or time picker, in Korean time wherever the phone is. */
export default function DateTimeInput({ mode, label, value, onChange, invalid }) {
	const { t, i18n } = useTranslation();
	const { dark } = useTheme();
	// The moment that the open picker shows; null while it is closed.
	const [shown, setShown] = useState(null);
	const { icon, format, show, instant } = MODES[mode];

	const close = () => setShown(null);
	function accept(moment) {
		close();
		onChange(formatKorean(moment, format));
	}
	const picker = (props) => (
		<DateTimePicker
			testID={`${label} picker`}
			mode={mode}
			value={shown}
			timeZoneName="Asia/Seoul"
			{...props}
		/>
	);

	return (
		<>
			<FieldButton
				label={label}
				text={value ? show(value) : undefined}
				icon={icon}
				invalid={invalid}
				onPress={() => setShown(instant(value))}
			/>
			{shown &&
				Platform.OS === "android" &&
				picker({ is24Hour: true, onValueChange: (_, moment) => accept(moment), onDismiss: close })}
			{shown && Platform.OS === "ios" && (
				<Dialog
					sheet
					title={label}
					onClose={close}
					footer={<Button grow label={t("common.done")} onPress={() => accept(shown)} />}
				>
					{picker({
						display: "spinner",
						locale: i18n.language,
						themeVariant: dark ? "dark" : "light",
						onValueChange: (_, moment) => setShown(moment),
					})}
				</Dialog>
			)}
		</>
	);
}
