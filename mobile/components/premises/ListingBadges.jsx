import { useTranslation } from "react-i18next";
import { LISTING_HUES } from "../../utils/premisesFormat";
import { Badge, Stack } from "../ui";

export default function ListingBadges({ listing }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap gap="xs">
			<Badge hue={LISTING_HUES[listing.status]} label={t(`premises.status.${listing.status}`)} />
			<Badge hue="sky" icon="key" label={t(`premises.deal.${listing.dealType}`)} />
			{listing.confidential && (
				<Badge hue="violet" icon="lock-closed" label={t("premises.confidential")} />
			)}
			{listing.previousPrice > listing.price && (
				<Badge hue="rose" icon="trending-down" label={t("premises.priceCut")} />
			)}
		</Stack>
	);
}
