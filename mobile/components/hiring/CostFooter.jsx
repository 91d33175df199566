import { useTranslation } from "../../src/locales/useTranslation";
import { formatTotal } from "../../utils/text/hiringText";
import { LabelledValue, Stack, Text } from "../ui";

/**
 * Keeps the total cost in sight while the form scrolls, or says why it cannot be worked out.
 * `children` are the footer's buttons.
 */
export default function CostFooter({ cost: { span, spanName, problem }, children }) {
	const { t } = useTranslation();
	return (
		<Stack grow gap="sm">
			{span ? (
				<LabelledValue label={t(`hiring.span.${spanName}`)} value={formatTotal(span)} />
			) : (
				<Text variant="caption" tone="error">
					{problem}
				</Text>
			)}
			<Stack row wrap gap="sm">
				{children}
			</Stack>
		</Stack>
	);
}
