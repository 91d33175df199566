import { VENUES } from "@local-part-time-job/domain";
import { Photo } from "../photos";

/** A listing's cover, or an icon of its trade, or a lock. */
export default function ListingPhoto({ listing: { photoUrls, concealed, trade }, style }) {
	const icon = concealed ? "lock-closed" : VENUES[trade ?? "other"].icon;
	return <Photo url={photoUrls[0]} icon={icon} style={style} />;
}
