import { VENUES } from "@local-part-time-job/domain";
import { Photo } from "../photos";

/** Shows a listing's cover photo. Without one it shows the trade's icon, or a lock if concealed. */
export default function ListingPhoto({ listing: { photoUrls, concealed, trade }, style }) {
	const icon = concealed ? "lock-closed" : VENUES[trade ?? "other"].icon;
	return <Photo url={photoUrls[0]} icon={icon} style={style} />;
}
