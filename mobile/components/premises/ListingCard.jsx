import { formatDistance, VENUES } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../src/styles/theming";
import {
	LISTING_HUES,
	formatMoney,
	formatArea,
	formatFloor,
	priceParts,
} from "../../utils/premisesFormat";
import { Photo } from "../photos";
import { Card, Fact, Stack, Text } from "../ui";
import ListingBadges from "./ListingBadges";

/** A listing in a list. `children` and `actions` are what that list adds. */
function ListingCard({ item: listing, actions, children }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles();
	const distance = listing.distanceM !== undefined && formatDistance(listing.distanceM);
	return (
		<Card
			testID="listing"
			hue={LISTING_HUES[listing.status]}
			actions={actions}
			onPress={() => navigation.navigate("ListingDetail", { id: listing.id })}
		>
			<Stack row align="flex-start">
				<Photo
					url={listing.photoUrls[0]}
					icon={listing.concealed ? "lock-closed" : VENUES[listing.trade ?? "other"].icon}
					style={styles.photo}
				/>
				<Stack grow gap="xxs">
					<Text variant="label" numberOfLines={2}>
						{listing.title}
					</Text>
					<Text variant="title" tone="accent">
						{formatMoney(listing.price)}
					</Text>
					<Text variant="caption" tone="secondary">
						{priceParts(listing)
							.map(({ label, value }) => `${label} ${value}`)
							.join(" · ")}
					</Text>
				</Stack>
			</Stack>
			<Stack row wrap gap="sm">
				{distance && (
					<Fact strong icon="navigate">
						{listing.confidential ? t("premises.about", { distance }) : distance}
					</Fact>
				)}
				<Fact icon="resize">{formatArea(listing.areaM2)}</Fact>
				{listing.floor !== null && <Fact icon="layers">{formatFloor(listing.floor)}</Fact>}
			</Stack>
			<ListingBadges listing={listing} />
			{children}
		</Card>
	);
}

export default memo(ListingCard);

const useStyles = makeStyles(({ radius, size }) => ({
	photo: { width: size.emblem, height: size.emblem, borderRadius: radius.lg },
}));
