import { addMonths } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonth } from "../../utils/text/hiringText";
import { IconButton, Stack, Text } from "../ui";

export default function MonthStepper({ month, onChange }) {
	const { t } = useTranslation();
	const step = (months) => () => onChange(addMonths(month, months));
	return (
		<Stack row>
			<IconButton
				filled
				icon="chevron-back"
				label={t("hiring.report.earlier")}
				onPress={step(-1)}
			/>
			<Text variant="heading" center grow>
				{formatMonth(month)}
			</Text>
			<IconButton
				filled
				icon="chevron-forward"
				label={t("hiring.report.later")}
				onPress={step(1)}
			/>
		</Stack>
	);
}
