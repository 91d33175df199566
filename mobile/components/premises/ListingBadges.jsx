import { useTranslation } from "react-i18next";
import { useUser } from "../../src/stores/useSessionStore";
import { LISTING_HUES } from "../../utils/premisesFormat";
import { Badge, Stack } from "../ui";

export default function ListingBadges({ listing }) {
	const { t } = useTranslation();
	const { dealType, price, deposit, ownerId, distanceM } = listing;
	const isMineAmongOthers = useUser()?.id === ownerId && distanceM !== undefined;
	return (
		<Stack row wrap gap="xs">
			<Badge hue={LISTING_HUES[listing.status]} label={t(`premises.status.${listing.status}`)} />
			<Badge hue="sky" icon="key" label={t(`premises.deal.${dealType}`)} />
			{dealType !== "sale" && price === deposit && (
				<Badge hue="amber" icon="pricetag" label={t("premises.noKeyMoney")} />
			)}
			{listing.confidential && (
				<Badge hue="violet" icon="lock-closed" label={t("premises.confidential")} />
			)}
			{listing.previousPrice > price && (
				<Badge hue="rose" icon="trending-down" label={t("premises.priceCut")} />
			)}
			{isMineAmongOthers && <Badge icon="person" label={t("premises.own")} />}
		</Stack>
	);
}
