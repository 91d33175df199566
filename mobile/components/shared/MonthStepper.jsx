import { addMonths } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonth } from "../../utils/text/hiringText";
import ArrowStepper from "./ArrowStepper";

export default function MonthStepper({ month, onChange }) {
	const { t } = useTranslation();
	return (
		<ArrowStepper
			title={formatMonth(month)}
			backLabel={t("hiring.report.earlier")}
			nextLabel={t("hiring.report.later")}
			onStep={(months) => onChange(addMonths(month, months))}
		/>
	);
}
