import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useListing } from "../../hooks/useListings";
import { revealListing } from "../../services/premisesService";
import { LISTING_HUES, formatMoney } from "../../utils/premisesFormat";
import { hasData } from "../shared";
import { Badge, Banner, Button, Card, Stack, Text } from "../ui";

/** The listing at the top of its chat, where a confidential one's seller reveals it. */
export default function ListingChatCard({ thread }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const id = thread.subjectId;
	const query = useListing(id);
	const reveal = useAction(() => revealListing(id, thread.id), {
		ask: {
			title: t("premises.chat.revealTitle"),
			message: t("premises.chat.revealMessage"),
			confirmLabel: t("premises.chat.reveal"),
		},
	});
	if (!hasData(query))
		return query.error?.status === 404 ? (
			<Banner hue="slate" icon="storefront" message={t("premises.chat.gone")} />
		) : null;

	const { title, price, status } = query.data;
	const canReveal = thread.isHost && thread.hostConcealed && !thread.readOnlyReason;
	return (
		<Card
			hue={LISTING_HUES[status]}
			onPress={() => navigation.navigate("ListingDetail", { id }, { pop: true })}
			actions={
				canReveal && (
					<Button
						grow
						kind="quiet"
						icon="lock-open"
						label={t("premises.chat.reveal")}
						busy={reveal.pending}
						onPress={reveal.run}
					/>
				)
			}
		>
			<Stack row gap="sm">
				<Stack grow gap="xxs">
					<Text variant="label" numberOfLines={1}>
						{title}
					</Text>
					<Text variant="label" tone="accent">
						{formatMoney(price)}
					</Text>
				</Stack>
				<Badge hue={LISTING_HUES[status]} label={t(`premises.status.${status}`)} />
			</Stack>
		</Card>
	);
}
