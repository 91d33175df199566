import { useTranslation } from "../../src/locales/useTranslation";
import {
	formatArea,
	formatFloors,
	formatListingDistance,
	joinWhole,
} from "../../utils/text/listingText";
import { Text } from "../ui";

/** Shows a listing's distance, area and floor. */
export default function ListingMeasures({ listing, origin }) {
	useTranslation();
	const distance = formatListingDistance(listing, origin);
	const space = [formatArea(listing.areaM2), listing.floor !== null && formatFloors(listing)];
	return (
		<Text variant="caption" tone="secondary">
			{distance && (
				<>
					<Text variant="caption">{distance}</Text>
					{" · "}
				</>
			)}
			{joinWhole(space.filter(Boolean))}
		</Text>
	);
}
