import { useTrackRecord } from "../../hooks/reputation/useReputation";
import TrackRecordBadges from "./TrackRecordBadges";

const SHOWN_PRAISE = 2;

/** What a seeker has chosen to show owners. Nothing marks one who has not. */
export default function SharedTrackRecord({ seekerId }) {
	const { data: record } = useTrackRecord(seekerId);
	if (!record) return null;
	return <TrackRecordBadges record={{ ...record, praise: record.praise.slice(0, SHOWN_PRAISE) }} />;
}
