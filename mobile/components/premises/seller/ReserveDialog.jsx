import { useTranslation } from "react-i18next";
import { useChangeListing } from "../../../hooks/useListings";
import { Dialog, Row, Text } from "../../ui";
import EnquirerRows from "./EnquirerRows";

export default function ReserveDialog({ id, onClose }) {
	const { t } = useTranslation();
	const change = useChangeListing(id, { onDone: onClose });
	const reserve = (reservedThreadId) => change.run({ status: "reserved", reservedThreadId });
	return (
		<Dialog sheet title={t("premises.seller.reserveTitle")} onClose={onClose}>
			<Text tone="secondary">{t("premises.seller.reserveHint")}</Text>
			<EnquirerRows
				id={id}
				rowFor={(enquirer) => ({
					label: t("premises.seller.reserveFor", { name: enquirer.displayName }),
					onPress: () => reserve(enquirer.id),
				})}
			/>
			<Row
				icon="bookmark-outline"
				label={t("premises.seller.reserveAnyone")}
				onPress={() => reserve(null)}
			/>
		</Dialog>
	);
}
