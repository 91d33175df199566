import { useOwnTrackRecord, useShareTrackRecord } from "../../../hooks/reputation/useReputation";
import { useTranslation } from "../../../src/locales/useTranslation";
import Paragraphs from "../../account/Paragraphs";
import { QueryScreen } from "../../shared";
import { HeroFigure, LabelledValue, Panel, Screen, SwitchRow, Text } from "../../ui";

function Record({ record: { finishedShifts, praise } }) {
	const { t } = useTranslation();
	if (finishedShifts === 0) return <Text tone="secondary">{t("reputation.record.none")}</Text>;
	return (
		<>
			<HeroFigure
				label={t("reputation.record.shifts")}
				value={t("reputation.record.times", { number: finishedShifts })}
			/>
			{praise.length > 0 && (
				<Panel icon="thumbs-up" title={t("reputation.record.praise")}>
					{praise.map(({ tag, count }) => (
						<LabelledValue key={tag} label={t(`reputation.tags.${tag}`)} value={count} />
					))}
				</Panel>
			)}
		</>
	);
}

export default function TrackRecord() {
	const { t } = useTranslation();
	const sharing = useShareTrackRecord();
	const title = t("account.links.TrackRecord.label");
	return (
		<QueryScreen query={useOwnTrackRecord()} title={title}>
			{(record) => (
				<Screen scroll title={title}>
					<Record record={record} />
					<Panel>
						<SwitchRow
							label={t("reputation.sharing.label")}
							value={record.isShared}
							onChange={sharing.run}
						/>
						<Paragraphs variant="caption" text={t("reputation.sharing.terms")} />
					</Panel>
				</Screen>
			)}
		</QueryScreen>
	);
}
