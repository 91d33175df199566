import { memo } from "react";
import { useUnblock } from "../../hooks/safety/useSafety";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { Button, Card, Stack, Text } from "../ui";

export default memo(function BlockedUserCard({ item: { userId, displayName, createdAt } }) {
	const { t } = useTranslation();
	const unblock = useUnblock(userId);
	return (
		<Card hue="slate">
			<Stack row>
				<Stack grow gap="xxs">
					<Text variant="label">{displayName}</Text>
					<Text variant="caption" tone="secondary">
						{t("safety.blocked.since", { when: formatWhen(createdAt) })}
					</Text>
				</Stack>
				<Button
					kind="quiet"
					label={t("safety.blocked.lift")}
					aria-label={t("safety.blocked.liftNamed", { name: displayName })}
					busy={unblock.pending}
					onPress={unblock.run}
				/>
			</Stack>
		</Card>
	);
});
