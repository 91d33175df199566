import { useTranslation } from "../../src/locales/useTranslation";
import { formatArea, formatFloors, formatListingDistance } from "../../utils/text/listingText";
import ShortFacts from "./ShortFacts";

/** Shows a listing's distance, area and floor. */
export default function ListingMeasures({ listing, origin }) {
	useTranslation();
	const floors = listing.floor !== null && formatFloors(listing);
	return (
		<ShortFacts
			facts={[formatListingDistance(listing, origin), formatArea(listing.areaM2), floors]}
		/>
	);
}
