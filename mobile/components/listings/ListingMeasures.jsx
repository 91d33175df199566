import { useTranslation } from "react-i18next";
import { formatArea, formatFloors, formatListingDistance } from "../../utils/text/listingText";
import { Fact, Stack } from "../ui";

/** Shows a listing's distance, area and floor. */
export default function ListingMeasures({ listing, origin }) {
	useTranslation();
	const distance = formatListingDistance(listing, origin);
	return (
		<Stack row wrap gap="sm">
			{distance && (
				<Fact strong icon="navigate">
					{distance}
				</Fact>
			)}
			<Fact icon="resize">{formatArea(listing.areaM2)}</Fact>
			{listing.floor !== null && <Fact icon="layers">{formatFloors(listing)}</Fact>}
		</Stack>
	);
}
