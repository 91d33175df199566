import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Panel, Row } from "../../ui";
import EnquirerRows from "./EnquirerRows";
import Interest from "./Interest";

/** Shows the seller how much interest a listing has had, and to which enquirers it is revealed. */
export default function SellerPanel({ listing }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const standingOf = ({ id, revealed }) =>
		[
			id === listing.reservedThreadId && t("listings.seller.holder"),
			listing.confidential &&
				t(revealed ? "listings.seller.knows" : "listings.seller.knowsNothing"),
		]
			.filter(Boolean)
			.join(" · ");
	return (
		<Panel icon="people" title={t("listings.seller.interest")}>
			<Interest listing={listing} />
			<EnquirerRows
				id={listing.id}
				rowFor={(enquirer) => ({
					label: enquirer.displayName,
					hint: standingOf(enquirer),
					onPress: () => navigation.navigate("ChatRoom", { id: enquirer.id }, { pop: true }),
				})}
			/>
			{listing.confidential && (
				<Row
					icon="eye-outline"
					label={t("listings.seller.preview")}
					hint={t("listings.seller.previewHint")}
					onPress={() => navigation.push("ListingDetail", { id: listing.id, preview: true })}
				/>
			)}
		</Panel>
	);
}
