import { formatDistance, VENUES } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Photo } from "../photos";
import { Card, Fact, Stack, Text } from "../ui";

function EateryCard({ item: shop }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles();
	const facts = [
		t(`trade.venue.${shop.category}`),
		shop.cuisine && t(`trade.cuisine.${shop.cuisine}`),
		shop.businessChecked && t("shops.checked"),
	];
	return (
		<Card onPress={() => navigation.navigate("ShopPage", { id: shop.id })}>
			<Stack row align="flex-start">
				<Photo
					url={shop.photoUrls[0] ?? null}
					icon={VENUES[shop.category].icon}
					style={styles.photo}
				/>
				<Stack grow gap="xs">
					<Text variant="heading" numberOfLines={2}>
						{shop.name}
					</Text>
					<Text variant="caption" tone="secondary">
						{facts.filter(Boolean).join(" · ")}
					</Text>
					<Fact strong icon="navigate">
						{formatDistance(shop.distanceM)}
					</Fact>
				</Stack>
			</Stack>
			{shop.intro ? (
				<Text variant="caption" tone="secondary" numberOfLines={2}>
					{shop.intro}
				</Text>
			) : null}
		</Card>
	);
}

export default memo(EateryCard);

const useStyles = makeStyles(({ radius, size }) => ({
	photo: { width: size.emblem, height: size.emblem, borderRadius: radius.md },
}));
