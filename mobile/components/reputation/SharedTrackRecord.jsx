import { useTrackRecord } from "../../hooks/reputation/useReputation";
import TrackRecordBadges from "./TrackRecordBadges";

const SHOWN_PRAISE = 2;

/**
 * Shows the track record that a seeker has chosen to share with owners. Otherwise it draws nothing,
 * so that an owner cannot tell that the seeker chose not to share.
 */
export default function SharedTrackRecord({ seekerId }) {
	const { data: record } = useTrackRecord(seekerId);
	if (!record) return null;
	return <TrackRecordBadges record={{ ...record, praise: record.praise.slice(0, SHOWN_PRAISE) }} />;
}
