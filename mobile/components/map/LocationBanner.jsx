import { useOriginStore } from "../../src/stores/useOriginStore";
import DeniedBanner from "./DeniedBanner";

/** Stays above a list by distance for as long as location is refused. */
export default function LocationBanner() {
	const isDenied = useOriginStore(({ status }) => status === "denied");
	return isDenied ? <DeniedBanner /> : null;
}
