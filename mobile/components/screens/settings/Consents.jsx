import { formatKorean } from "@local-part-time-job/domain";
import { useState } from "react";
import { useConsents, useGiveConsents } from "../../../hooks/account/usePrivacy";
import { useTranslation } from "../../../src/locales/useTranslation";
import ConsentChoices from "../../account/ConsentChoices";
import { QueryScreen } from "../../shared";
import { Button, Panel, Screen, Stack, Text } from "../../ui";

function Given({ consent: { purpose, version, givenAt } }) {
	const { t } = useTranslation();
	const when = formatKorean(givenAt, "YYYY-MM-DD HH:mm");
	return (
		<Stack gap="xxs">
			<Text variant="label">{t(`privacy.consents.purposes.${purpose}`)}</Text>
			<Text variant="caption" tone="secondary">
				{t("privacy.consents.givenAt", { when, edition: version.split(".")[0] })}
			</Text>
		</Stack>
	);
}

export default function Consents({ navigation }) {
	const { t } = useTranslation();
	const [ticked, tick] = useState([]);
	const give = useGiveConsents(navigation.goBack);
	const title = t("privacy.consents.title");
	const agree = (
		<Button
			grow
			label={t("privacy.consents.agree")}
			disabled={ticked.length === 0}
			busy={give.pending}
			onPress={() => give.run(ticked)}
		/>
	);
	return (
		<QueryScreen query={useConsents()} title={title}>
			{({ due, standing }) => (
				<Screen scroll title={title} footer={due.length > 0 && agree}>
					{due.length > 0 && (
						<>
							<Text tone="secondary">{t("privacy.consents.why")}</Text>
							<ConsentChoices purposes={due} value={ticked} onChange={tick} />
						</>
					)}
					{standing.length > 0 && (
						<Panel title={t("privacy.consents.given")} icon="checkmark-circle-outline">
							{standing.map((consent) => (
								<Given key={consent.purpose + consent.version} consent={consent} />
							))}
						</Panel>
					)}
				</Screen>
			)}
		</QueryScreen>
	);
}
