import { useHolds } from "../../hooks/moderation/useStanding";
import HoldCard from "./HoldCard";

/** On the screen of one's own record: any hold on it, whose id is first in `about`, or on its shop. */
export default function OwnHolds({ about }) {
	const { data: holds = [] } = useHolds(about);
	return holds.map((hold) => (
		<HoldCard key={hold.targetId} item={hold} isOnRecord={hold.targetId === about[0]} />
	));
}
