import { useTranslation } from "../../src/locales/useTranslation";
import { Icon, Stack, Text } from "../ui";

/** Surrounds a field with its label above, and its error or hint and any `counter` beneath. */
export default function FieldFrame({
	label,
	icon,
	optional,
	hint,
	error,
	counter,
	grow,
	children,
}) {
	const { t } = useTranslation();
	const message = firstMessage(error);
	return (
		<Stack gap="xs" grow={grow}>
			{label ? (
				<Stack row wrap={!icon} gap="xs">
					{icon && <Icon name={icon} size="sm" tone="accent" />}
					<Text variant="label">{label}</Text>
					{optional && (
						<Text variant="caption" tone="muted">
							({t("common.optional")})
						</Text>
					)}
				</Stack>
			) : null}
			{children}
			{message || hint || counter ? (
				<Stack row align="flex-start">
					<Text
						role={message ? "alert" : undefined}
						variant="caption"
						tone={message ? "error" : "secondary"}
						grow
					>
						{message ?? hint}
					</Text>
					{counter}
				</Stack>
			) : null}
		</Stack>
	);
}

/** The error of a list field can be an array with one entry for each item. */
const firstMessage = (error) => (Array.isArray(error) ? error.find(Boolean) : error)?.message;
