import { VENUES } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Button, Icon, IconButton, Tappable, Text, View } from "../ui";

/** An owner's shops in a line. Tapping one shows only its posts, and tapping it again shows all. */
export default function ShopStrip({ shops, chosenId, onChoose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.bleed}
			contentContainerStyle={styles.line}
		>
			{shops.map(({ id, name, category }) => {
				const isChosen = id === chosenId;
				return (
					<View key={id} style={[styles.shop, isChosen && styles.chosen]}>
						<Tappable
							role="checkbox"
							label={t("publishing.shops.only", { name })}
							aria-checked={isChosen}
							onPress={() => onChoose(isChosen ? undefined : id)}
							style={styles.name}
						>
							<Icon name={VENUES[category].icon} tone="accent" />
							<Text variant="label" numberOfLines={1}>
								{name}
							</Text>
						</Tappable>
						<IconButton
							icon="create-outline"
							tone="secondary"
							label={t("publishing.shops.edit", { name })}
							onPress={() => navigation.navigate("ShopEditor", { id })}
						/>
					</View>
				);
			})}
			<Button
				kind="dashed"
				icon="add"
				label={t("publishing.shops.add")}
				onPress={() => navigation.navigate("ShopEditor")}
			/>
		</ScrollView>
	);
}

const useStyles = makeStyles(({ colors, hues, radius, size, space }) => ({
	bleed: { flexGrow: 0, marginHorizontal: -space.lg },
	line: { gap: space.sm, paddingHorizontal: space.lg },
	shop: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	chosen: { borderColor: hues.amber.solid, backgroundColor: hues.amber.tint },
	name: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		maxWidth: size.map,
		paddingLeft: space.md,
	},
}));
