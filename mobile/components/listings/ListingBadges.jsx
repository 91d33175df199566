import { useTranslation } from "react-i18next";
import { useUser } from "../../src/stores/useSessionStore";
import { LISTING_HUES } from "../../utils/text/listingText";
import { Badge, Stack } from "../ui";

export default function ListingBadges({ listing }) {
	const { t } = useTranslation();
	const { dealType, price, deposit, ownerId, distanceM } = listing;
	const isMineAmongOthers = useUser()?.id === ownerId && distanceM !== undefined;
	return (
		<Stack row wrap gap="xs">
			<Badge hue={LISTING_HUES[listing.status]} label={t(`listings.status.${listing.status}`)} />
			<Badge hue="sky" icon="key" label={t(`listings.deal.${dealType}`)} />
			{dealType !== "sale" && price === deposit && (
				<Badge hue="amber" icon="pricetag" label={t("listings.noKeyMoney")} />
			)}
			{listing.sellerChecked && (
				<Badge hue="green" icon="shield-checkmark" label={t("moderation.check.seller")} />
			)}
			{listing.confidential && (
				<Badge hue="violet" icon="lock-closed" label={t("listings.confidential")} />
			)}
			{listing.previousPrice > price && listing.status !== "done" && (
				<Badge hue="rose" icon="trending-down" label={t("listings.priceCut")} />
			)}
			{isMineAmongOthers && <Badge icon="person" label={t("listings.own")} />}
		</Stack>
	);
}
