import { withoutSecrets } from "@local-part-time-job/domain";
import { useListing } from "../../hooks/listings/useListings";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { PinMap } from "../map";
import BuyerButtons from "../listings/detail/BuyerButtons";
import BuyerChecklist from "../listings/detail/BuyerChecklist";
import BuyerSums from "../listings/detail/BuyerSums";
import ListingFacts from "../listings/detail/ListingFacts";
import ListingHeading from "../listings/detail/ListingHeading";
import PriceHistory from "../listings/detail/PriceHistory";
import StatusBanner from "../listings/detail/StatusBanner";
import Surroundings from "../listings/detail/Surroundings";
import ConfirmPrompt from "../listings/seller/ConfirmPrompt";
import DealButtons from "../listings/seller/DealButtons";
import SellerActions from "../listings/seller/SellerActions";
import SellerPanel from "../listings/seller/SellerPanel";
import UnsavedChanges from "../listings/seller/UnsavedChanges";
import OwnHolds from "../moderation/OwnHolds";
import ProofPanel from "../moderation/ProofPanel";
import { SafetyMenu } from "../safety";
import { LastUpdated, QueryScreen } from "../shared";
import { BelowFold, Screen, Text } from "../ui";

function Particulars({ listing }) {
	return (
		<>
			<BuyerSums listing={listing} />
			<ListingFacts listing={listing} />
			<PriceHistory prices={listing.priceHistory} />
			<Surroundings id={listing.id} />
			<PinMap point={listing} approximate={listing.concealed} />
		</>
	);
}

function BuyerView({ listing, query }) {
	const { t } = useTranslation();
	const { id, ownerId } = listing;
	return (
		<Screen
			scroll
			title={t("listings.listing")}
			actions={<SafetyMenu target={{ type: "premises", id }} userId={ownerId ?? undefined} />}
			footer={<BuyerButtons listing={listing} />}
		>
			<LastUpdated query={query} />
			<StatusBanner listing={listing} />
			<ListingHeading listing={listing} />
			<BelowFold>
				<Particulars listing={listing} />
				<BuyerChecklist listing={listing} />
				<Text variant="caption" tone="muted">
					{t("listings.detail.notice")}
				</Text>
			</BelowFold>
		</Screen>
	);
}

function SellerView({ listing, query }) {
	const { t } = useTranslation();
	return (
		<Screen
			scroll
			title={t("listings.listing")}
			actions={<SellerActions id={listing.id} />}
			footer={listing.status !== "done" && <DealButtons listing={listing} />}
		>
			<LastUpdated query={query} />
			<OwnHolds about={[listing.id]} />
			<ConfirmPrompt listing={listing} />
			<UnsavedChanges listing={listing} />
			<ListingHeading listing={listing} />
			<SellerPanel listing={listing} />
			{listing.status !== "done" && <ProofPanel target={{ type: "premises", id: listing.id }} />}
			<BelowFold>
				<Particulars listing={listing} />
			</BelowFold>
		</Screen>
	);
}

/** Lets the seller check what a confidential listing shows to someone it is concealed from. */
function Preview({ listing }) {
	const { t } = useTranslation();
	const shown = withoutSecrets(listing);
	return (
		<Screen scroll title={t("listings.seller.preview")}>
			<ListingHeading listing={shown} />
			<Particulars listing={shown} />
		</Screen>
	);
}

export default function ListingDetail({ route }) {
	const { t } = useTranslation();
	const { id, preview } = route.params;
	const query = useListing(id);
	const isMine = useUser()?.id === query.data?.ownerId;
	const OwnView = preview ? Preview : SellerView;
	const View = isMine ? OwnView : BuyerView;
	return (
		<QueryScreen query={query} title={t("listings.listing")}>
			{(listing) => <View listing={listing} query={query} />}
		</QueryScreen>
	);
}
