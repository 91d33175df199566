import { koreanDate } from "@local-part-time-job/domain";
import { useOrigin } from "../../../hooks/map/useOrigin";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDate } from "../../../utils/text/format";
import { formatMoney, priceParts } from "../../../utils/text/listingText";
import { Gallery } from "../../photos";
import { Banner, Fact, HeroFigure, Stack, Text } from "../../ui";
import ListingBadges from "../ListingBadges";
import ListingMeasures from "../ListingMeasures";

/** Draws the top of a listing's screen: its photos, title, place, seller and price. */
export default function ListingHeading({ listing }) {
	const { t } = useTranslation();
	const { point } = useOrigin();
	return (
		<>
			{listing.photoUrls.length > 0 && <Gallery urls={listing.photoUrls} />}
			<Stack gap="sm">
				<ListingBadges whole listing={listing} />
				<Text role="heading" variant="title">
					{listing.title}
				</Text>
				<ListingMeasures listing={listing} origin={point} />
				{listing.concealed ? (
					<Banner hue="violet" icon="lock-closed" message={t("listings.detail.concealed")} />
				) : (
					<Stack row wrap gap="sm">
						<Fact icon="location">{listing.addressText}</Fact>
						<Fact icon="person">{listing.sellerName}</Fact>
					</Stack>
				)}
			</Stack>
			<HeroFigure
				label={t(`listings.price.${listing.dealType}`)}
				value={formatMoney(listing.price)}
				note={t("listings.detail.confirmed", { date: formatDate(koreanDate(listing.confirmedAt)) })}
				cells={priceParts(listing)}
			/>
		</>
	);
}
