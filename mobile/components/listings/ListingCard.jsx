import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../src/styles/theming";
import { formatMoney, LISTING_HUES, priceParts } from "../../utils/text/listingText";
import { Card, Stack, Text } from "../ui";
import ListingBadges from "./ListingBadges";
import ListingMeasures from "./ListingMeasures";
import ListingPhoto from "./ListingPhoto";

/**
 * Shows one listing in a list, which can add its own `children` and `actions`. A list whose rows
 * carry no distance can pass the `origin` to measure from.
 */
function ListingCard({ item: listing, origin, actions, children }) {
	useTranslation();
	const navigation = useNavigation();
	const styles = useStyles();
	return (
		<Card
			testID="listing"
			hue={LISTING_HUES[listing.status]}
			actions={actions}
			onPress={() => navigation.navigate("ListingDetail", { id: listing.id })}
		>
			<Stack row>
				<ListingPhoto listing={listing} style={styles.photo} />
				<Stack grow gap="xxs">
					<Text variant="label" numberOfLines={2}>
						{listing.title}
					</Text>
					<Text variant="title" tone="accent">
						{formatMoney(listing.price)}
					</Text>
					<View style={styles.parts}>
						{priceParts(listing).map(({ name, label, value }) => (
							<Text key={name} variant="caption" tone="secondary">
								{label} {value}
							</Text>
						))}
					</View>
				</Stack>
			</Stack>
			<ListingMeasures listing={listing} origin={origin} />
			<ListingBadges listing={listing} />
			{children}
		</Card>
	);
}

export default memo(ListingCard);

const useStyles = makeStyles(({ radius, size, space }) => ({
	photo: {
		width: size.emblem,
		height: size.emblem,
		alignSelf: "flex-start",
		borderRadius: radius.lg,
	},
	parts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
}));
