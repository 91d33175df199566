import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { LISTING_HUES } from "../../utils/text/listingText";
import { Badge, Stack } from "../ui";

/**
 * Shows what sets a listing apart. Most listings are open and a card names the deal beside the
 * price, so those two badges are added only with `whole`.
 */
export default function ListingBadges({ listing, whole }) {
	const { t } = useTranslation();
	const { status, dealType, price, deposit, ownerId, distanceM } = listing;
	const isMineAmongOthers = useUser()?.id === ownerId && distanceM !== undefined;
	const badges = [
		[whole || status !== "open", `listings.status.${status}`, LISTING_HUES[status]],
		[whole, `listings.deal.${dealType}`, "sky", "key"],
		[dealType !== "sale" && price === deposit, "listings.noKeyMoney", "amber", "pricetag"],
		[listing.sellerChecked, "moderation.check.seller", "green", "shield-checkmark"],
		[listing.confidential, "listings.confidential", "violet", "lock-closed"],
		[
			listing.previousPrice > price && status !== "done",
			"listings.priceCut",
			"rose",
			"trending-down",
		],
		[isMineAmongOthers, "listings.own", "slate", "person"],
	].filter(([applies]) => applies);
	if (badges.length === 0) return null;
	return (
		<Stack row wrap gap="xs">
			{badges.map(([, key, hue, icon]) => (
				<Badge key={key} label={t(key)} hue={hue} icon={icon} />
			))}
		</Stack>
	);
}
