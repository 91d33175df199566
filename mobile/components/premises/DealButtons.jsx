import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChangeListing } from "../../hooks/useListings";
import { Button, Dialog, Row, Text } from "../ui";
import EnquirerRows from "./EnquirerRows";

function ReserveDialog({ id, onClose }) {
	const { t } = useTranslation();
	const change = useChangeListing(id, { onDone: onClose });
	const reserve = (reservedThreadId) => change.run({ status: "reserved", reservedThreadId });
	return (
		<Dialog sheet title={t("premises.seller.reserve")} onClose={onClose}>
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

/** The moves that a seller can make from her listing's status. */
export default function DealButtons({ listing: { id, status }, kind }) {
	const { t } = useTranslation();
	const [isReserving, setReserving] = useState(false);
	const reopen = useChangeListing(id);
	const finish = useChangeListing(id, {
		ask: {
			title: t("premises.seller.finishTitle"),
			message: t("premises.seller.finishMessage"),
			confirmLabel: t("premises.seller.finish"),
		},
	});
	return (
		<>
			{status === "open" && (
				<Button
					grow
					kind={kind}
					label={t("premises.seller.reserve")}
					onPress={() => setReserving(true)}
				/>
			)}
			{status === "reserved" && (
				<>
					<Button
						grow
						kind="quiet"
						label={t("premises.seller.reopen")}
						busy={reopen.pending}
						onPress={() => reopen.run({ status: "open" })}
					/>
					<Button
						grow
						kind={kind}
						label={t("premises.seller.finish")}
						busy={finish.pending}
						onPress={() => finish.run({ status: "done" })}
					/>
				</>
			)}
			{isReserving && <ReserveDialog id={id} onClose={() => setReserving(false)} />}
		</>
	);
}
