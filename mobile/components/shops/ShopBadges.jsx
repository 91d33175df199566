import { VENUES } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { Badge, Stack } from "../ui";

export default function ShopBadges({ shop }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap gap="xs">
			<Badge
				hue="amber"
				icon={VENUES[shop.category].icon}
				label={t(`trade.venue.${shop.category}`)}
			/>
			{shop.cuisine && <Badge hue="sky" label={t(`trade.cuisine.${shop.cuisine}`)} />}
			{shop.businessChecked && (
				<Badge hue="green" icon="shield-checkmark" label={t("shops.checked")} />
			)}
		</Stack>
	);
}
