import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatMoney, LISTING_HUES, priceParts } from "../../utils/text/listingText";
import { Card, Text, View } from "../ui";
import ListingBadges from "./ListingBadges";
import ListingMeasures from "./ListingMeasures";
import ListingPhoto from "./ListingPhoto";
import ShortFacts from "./ShortFacts";

/**
 * Shows one listing in a list, which can add its own `children` and `actions`. A list whose rows
 * carry no distance can pass the `origin` to measure from.
 */
function ListingCard({ item: listing, origin, actions, children }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles();
	// A badge already says when there is no key money.
	const parts = priceParts(listing)
		.filter(({ name, raw }) => name !== "keyMoney" || raw > 0)
		.map(({ label, value }) => `${label} ${value}`);
	return (
		<Card
			testID="listing"
			hue={LISTING_HUES[listing.status]}
			actions={actions}
			onPress={() => navigation.navigate("ListingDetail", { id: listing.id })}
		>
			<View style={styles.top}>
				<ListingPhoto listing={listing} style={styles.photo} />
				<View style={styles.lines}>
					<Text variant="label" numberOfLines={2}>
						{listing.title}
					</Text>
					<View style={styles.price}>
						<Text variant="title" tone="accent">
							{formatMoney(listing.price)}
						</Text>
						<Text variant="caption" tone="secondary">
							{t(`listings.deal.${listing.dealType}`)}
						</Text>
					</View>
				</View>
			</View>
			<View style={styles.facts}>
				<ListingMeasures listing={listing} origin={origin} />
				<ShortFacts facts={parts} />
			</View>
			<ListingBadges listing={listing} />
			{children}
		</Card>
	);
}

export default memo(ListingCard);

const useStyles = makeStyles(({ radius, size, space }) => ({
	top: { flexDirection: "row", alignItems: "center", gap: space.md },
	photo: { width: size.scoreRing, height: size.scoreRing, borderRadius: radius.lg },
	price: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
	facts: { gap: space.xxs },
	lines: { flex: 1, gap: space.xxs },
}));
