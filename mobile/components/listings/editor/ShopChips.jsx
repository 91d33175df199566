import { useWatch } from "react-hook-form";
import { useMyShops } from "../../../hooks/shops/useShops";
import { useTranslation } from "../../../src/locales/useTranslation";
import { FieldFrame } from "../../form";
import { Chip, Stack } from "../../ui";

/**
 * Fills in the address, position and trade from one of the seller's shops. The shop's name is not
 * copied, because the listing may be confidential.
 */
export default function ShopChips({ form }) {
	const { t } = useTranslation();
	const shops = useMyShops().data ?? [];
	const address = useWatch({ control: form.control, name: "addressText" });
	if (shops.length === 0) return null;

	function startFrom({ addressText, lat, lng, category }) {
		for (const [name, value] of Object.entries({ addressText, lat, lng, trade: category }))
			form.setValue(name, value);
	}
	return (
		<FieldFrame label={t("listings.editor.fromShop")}>
			<Stack row wrap gap="xs">
				{shops.map((shop) => (
					<Chip
						key={shop.id}
						role="button"
						icon="storefront"
						label={shop.name}
						chosen={shop.addressText === address}
						onPress={() => startFrom(shop)}
					/>
				))}
			</Stack>
		</FieldFrame>
	);
}
