import { useTrackRecord } from "../../hooks/reputation/useReputation";
import TrackRecordBadges from "./TrackRecordBadges";

const SHOWN_PRAISE = 2;

/**
 * The track record that a seeker has chosen to show owners. If the seeker has not, nothing is
 * drawn, so that the choice cannot be noticed.
 */
export default function SharedTrackRecord({ seekerId }) {
	const { data: record } = useTrackRecord(seekerId);
	if (!record) return null;
	return <TrackRecordBadges record={{ ...record, praise: record.praise.slice(0, SHOWN_PRAISE) }} />;
}
