import { useHolds } from "../../hooks/moderation/useStanding";
import HoldCard from "./HoldCard";

/**
 * Shows the holds on the user's own record, on that record's screen. `about` lists the record's id
 * first, and may add the id of its shop.
 */
export default function OwnHolds({ about }) {
	const { data: holds = [] } = useHolds(about);
	return holds.map((hold) => (
		<HoldCard key={hold.targetId} item={hold} isOnRecord={hold.targetId === about[0]} />
	));
}
