import { useOwnTrackRecord, useShareTrackRecord } from "../../../hooks/reputation/useReputation";
import { useTranslation } from "../../../src/locales/useTranslation";
import TrackRecordBadges from "../../reputation/TrackRecordBadges";
import { QueryScreen } from "../../shared";
import { Panel, Screen, SwitchRow, Text } from "../../ui";

export default function TrackRecord() {
	const { t } = useTranslation();
	const sharing = useShareTrackRecord();
	const title = t("account.links.TrackRecord.label");
	return (
		<QueryScreen query={useOwnTrackRecord()} title={title}>
			{(record) => (
				<Screen scroll title={title}>
					<Panel>
						{record.finishedShifts > 0 ? (
							<TrackRecordBadges record={record} />
						) : (
							<Text tone="secondary">{t("reputation.record.none")}</Text>
						)}
					</Panel>
					<Panel>
						<SwitchRow
							label={t("reputation.sharing.label")}
							value={record.isShared}
							onChange={sharing.run}
						/>
						<Text variant="caption" tone="secondary">
							{t("reputation.sharing.terms")}
						</Text>
					</Panel>
				</Screen>
			)}
		</QueryScreen>
	);
}
