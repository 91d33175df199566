import { koreanDate } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useListing } from "../../hooks/useListings";
import { useUser } from "../../src/stores/useSessionStore";
import { formatDate } from "../../utils/format";
import { formatMoney, priceParts } from "../../utils/premisesFormat";
import { PinMap } from "../map";
import { Gallery } from "../photos";
import BuyerButtons from "../premises/BuyerButtons";
import BuyerChecklist from "../premises/BuyerChecklist";
import BuyerSums from "../premises/BuyerSums";
import DealButtons from "../premises/DealButtons";
import ListingBadges from "../premises/ListingBadges";
import ListingFacts from "../premises/ListingFacts";
import { SellerPanel, SellerActions } from "../premises/sellerParts";
import Surroundings from "../premises/Surroundings";
import { SafetyMenu } from "../safety";
import { QueryScreen } from "../shared";
import { Banner, Fact, HeroFigure, Screen, Stack, Text } from "../ui";

function Detail({ listing }) {
	const { t } = useTranslation();
	const { id, concealed } = listing;
	const isMine = useUser()?.id === listing.ownerId;
	const ownFooter = listing.status !== "done" && <DealButtons listing={listing} />;
	return (
		<Screen
			scroll
			title={t("premises.listing")}
			actions={
				isMine ? (
					<SellerActions id={id} />
				) : (
					<SafetyMenu target={{ type: "premises", id }} userId={listing.ownerId ?? undefined} />
				)
			}
			footer={isMine ? ownFooter : <BuyerButtons listing={listing} />}
		>
			{listing.photoUrls.length > 0 && <Gallery urls={listing.photoUrls} />}
			<Stack gap="sm">
				<ListingBadges listing={listing} />
				<Text role="heading" variant="title">
					{listing.title}
				</Text>
				{!concealed && (
					<Stack row wrap gap="sm">
						<Fact icon="location">{listing.addressText}</Fact>
						<Fact icon="person">{listing.sellerName}</Fact>
					</Stack>
				)}
			</Stack>
			{concealed && (
				<Banner hue="violet" icon="lock-closed" message={t("premises.detail.concealed")} />
			)}
			{!isMine && listing.status === "reserved" && listing.reservedThreadId && (
				<Banner hue="green" icon="bookmark" message={t("premises.detail.reservedForMe")} />
			)}
			<HeroFigure
				label={t(`premises.price.${listing.dealType}`)}
				value={formatMoney(listing.price)}
				note={t("premises.detail.confirmed", { date: formatDate(koreanDate(listing.confirmedAt)) })}
				cells={priceParts(listing)}
			/>
			{isMine && <SellerPanel listing={listing} />}
			<BuyerSums listing={listing} />
			<ListingFacts listing={listing} />
			<Surroundings id={id} />
			<PinMap point={listing} approximate={concealed} />
			{!isMine && <BuyerChecklist listing={listing} />}
			<Text variant="caption" tone="muted">
				{t("premises.detail.notice")}
			</Text>
		</Screen>
	);
}

export default function ListingDetail({ route }) {
	const { t } = useTranslation();
	const query = useListing(route.params.id);
	return (
		<QueryScreen query={query} title={t("premises.listing")}>
			{(listing) => <Detail listing={listing} />}
		</QueryScreen>
	);
}
