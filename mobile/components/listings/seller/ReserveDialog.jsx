import { useChangeListing } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Dialog, Row, Text } from "../../ui";
import EnquirerRows from "./EnquirerRows";

export default function ReserveDialog({ id, onClose }) {
	const { t } = useTranslation();
	const change = useChangeListing(id, { onDone: onClose });
	const reserve = (reservedThreadId) => change.run({ status: "reserved", reservedThreadId });
	return (
		<Dialog sheet title={t("listings.seller.reserveTitle")} onClose={onClose}>
			<Text tone="secondary">{t("listings.seller.reserveHint")}</Text>
			<EnquirerRows
				id={id}
				rowFor={(enquirer) => ({
					label: t("listings.seller.reserveFor", { name: enquirer.displayName }),
					onPress: () => reserve(enquirer.id),
				})}
			/>
			<Row
				icon="bookmark-outline"
				label={t("listings.seller.reserveAnyone")}
				onPress={() => reserve(null)}
			/>
		</Dialog>
	);
}
