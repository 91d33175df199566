import { formatKorean, koreanInstant } from "@local-part-time-job/domain";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { useTheme } from "../../src/styles/theming";
import { formatDay, today } from "../../utils/text/format";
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
	// This holds the moment that the iOS picker is showing, or null while the picker is closed.
	const [shown, setShown] = useState(null);
	const { icon, format, show, instant } = MODES[mode];
	const picker = { testID: `${label} picker`, mode, timeZoneName: "Asia/Seoul" };

	const close = () => setShown(null);
	function accept(moment) {
		close();
		onChange(formatKorean(moment, format));
	}

	function open() {
		if (Platform.OS === "ios") return setShown(instant(value));
		// Android's dialog is opened by a call. Drawn as a component, it would jump back to its opening
		// value on every render.
		DateTimePickerAndroid.open({
			...picker,
			value: instant(value),
			is24Hour: true,
			onValueChange: (_, moment) => accept(moment),
		});
	}

	return (
		<>
			<FieldButton
				label={label}
				text={value ? show(value) : undefined}
				icon={icon}
				invalid={invalid}
				onPress={open}
			/>
			{shown && (
				<Dialog
					sheet
					title={label}
					onClose={close}
					footer={<Button grow label={t("common.done")} onPress={() => accept(shown)} />}
				>
					<DateTimePicker
						{...picker}
						value={shown}
						display="spinner"
						locale={i18n.language}
						themeVariant={dark ? "dark" : "light"}
						onValueChange={(_, moment) => setShown(moment)}
					/>
				</Dialog>
			)}
		</>
	);
}
