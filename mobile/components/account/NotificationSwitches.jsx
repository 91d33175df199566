import { NOTICE_TOPICS } from "@local-part-time-job/domain";
import { Platform } from "react-native";
import { useMutedTopics } from "../../hooks/account/useMutedTopics";
import { useTranslation } from "../../src/locales/useTranslation";
import { SwitchRow, Text } from "../ui";

export default function NotificationSwitches() {
	const { t } = useTranslation();
	const { isMuted, setMuted } = useMutedTopics();
	return (
		<>
			{NOTICE_TOPICS.map((topic) => (
				<SwitchRow
					key={topic}
					label={t(`settings.topics.${topic}.label`)}
					hint={t(`settings.topics.${topic}.hint`)}
					value={!isMuted(topic)}
					onChange={(isOn) => setMuted(topic, !isOn)}
				/>
			))}
			<Text variant="caption" tone="secondary">
				{t(`chat.closedApp.${Platform.OS}`)}
			</Text>
		</>
	);
}
