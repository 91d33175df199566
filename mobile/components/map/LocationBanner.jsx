import { useOriginStore } from "../../src/stores/useOriginStore";
import DeniedBanner from "./DeniedBanner";

/** Shows a banner above a nearby list for as long as the location permission is denied. */
export default function LocationBanner() {
	const isDenied = useOriginStore(({ status }) => status === "denied");
	return isDenied ? <DeniedBanner /> : null;
}
