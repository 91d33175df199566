import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { Stack, Text } from "../ui";

/** Shows who runs this server, as Korean law requires of a job-information service. */
export default function OperatorDetails() {
	const { t } = useTranslation();
	const given = Object.entries(useConfig().operator).filter(([, value]) => value);
	if (given.length === 0) return null;
	return (
		<Stack gap="xxs">
			{given.map(([name, value]) => (
				<Text key={name} selectable center variant="caption" tone="muted">
					{t(`settings.operator.${name}`, { value })}
				</Text>
			))}
		</Stack>
	);
}
