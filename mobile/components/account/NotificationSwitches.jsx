import { NOTICE_TOPICS } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useAccountField } from "../../hooks/account/useAccount";
import { Panel, SwitchRow } from "../ui";

export default function NotificationSwitches() {
	const { t } = useTranslation();
	const [muted = [], changeMuted] = useAccountField("mutedTopics");
	return (
		<Panel title={t("settings.notifications")} icon="notifications-outline">
			{NOTICE_TOPICS.map((topic) => (
				<SwitchRow
					key={topic}
					label={t(`settings.topics.${topic}.label`)}
					hint={t(`settings.topics.${topic}.hint`)}
					value={!muted.includes(topic)}
					onChange={(isOn) =>
						changeMuted(isOn ? muted.filter((other) => other !== topic) : [...muted, topic])
					}
				/>
			))}
		</Panel>
	);
}
