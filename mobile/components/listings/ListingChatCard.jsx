import { useNavigation } from "@react-navigation/native";
import { useListing } from "../../hooks/listings/useListings";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMoney, LISTING_HUES } from "../../utils/text/listingText";
import { hasData } from "../shared";
import { Badge, Banner, Card, Fact, Stack, Text } from "../ui";
import { ReserveButton, RevealButton } from "./seller/ChatActions";

/**
 * Shows the listing at the top of its chat. From here the seller can reveal it to this enquirer, or
 * reserve it for them.
 */
export default function ListingChatCard({ thread }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { subjectId: id, isHost, hostConcealed, readOnlyReason } = thread;
	const query = useListing(id);
	if (!hasData(query))
		return query.error?.status === 404 ? (
			<Banner hue="slate" icon="storefront" message={t("listings.chat.gone")} />
		) : null;

	const { title, price, status, reservedThreadId } = query.data;
	const isHeldHere = status === "reserved" && reservedThreadId === thread.id;
	const canAct = isHost && !readOnlyReason && (hostConcealed || status === "open");
	return (
		<Card
			hue={LISTING_HUES[status]}
			onPress={() => navigation.navigate("ListingDetail", { id }, { pop: true })}
			actions={
				canAct && (
					<>
						{hostConcealed && <RevealButton thread={thread} />}
						{status === "open" && <ReserveButton thread={thread} />}
					</>
				)
			}
		>
			<Stack gap="xxs">
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
				<Stack row wrap gap="xs" justify="space-between">
					<Text variant="label" tone="accent">
						{formatMoney(price)}
					</Text>
					<Badge
						hue={LISTING_HUES[status]}
						label={t(isHeldHere ? "listings.chat.heldHere" : `listings.status.${status}`)}
					/>
				</Stack>
				{hostConcealed && !readOnlyReason && (
					<Fact icon="lock-closed">
						{t(isHost ? "listings.chat.concealedHost" : "listings.chat.concealedGuest")}
					</Fact>
				)}
			</Stack>
		</Card>
	);
}
