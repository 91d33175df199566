import { koreanDate } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useOrigin } from "../../../hooks/useOrigin";
import { formatDate } from "../../../utils/format";
import { formatMoney, priceParts } from "../../../utils/premisesFormat";
import { Gallery } from "../../photos";
import { Banner, Fact, HeroFigure, Stack, Text } from "../../ui";
import ListingBadges from "../ListingBadges";
import ListingMeasures from "../ListingMeasures";

/** The top of a listing: what it is, where, whose and for how much. */
export default function ListingHeading({ listing }) {
	const { t } = useTranslation();
	const { point } = useOrigin();
	return (
		<>
			{listing.photoUrls.length > 0 && <Gallery urls={listing.photoUrls} />}
			<Stack gap="sm">
				<ListingBadges listing={listing} />
				<Text role="heading" variant="title">
					{listing.title}
				</Text>
				<ListingMeasures listing={listing} origin={point} />
				{listing.concealed ? (
					<Banner hue="violet" icon="lock-closed" message={t("premises.detail.concealed")} />
				) : (
					<Stack row wrap gap="sm">
						<Fact icon="location">{listing.addressText}</Fact>
						<Fact icon="person">{listing.sellerName}</Fact>
					</Stack>
				)}
			</Stack>
			<HeroFigure
				label={t(`premises.price.${listing.dealType}`)}
				value={formatMoney(listing.price)}
				note={t("premises.detail.confirmed", { date: formatDate(koreanDate(listing.confirmedAt)) })}
				cells={priceParts(listing)}
			/>
		</>
	);
}
