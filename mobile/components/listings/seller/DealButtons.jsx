import { useState } from "react";
import { useChangeListing } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Button } from "../../ui";
import ReserveDialog from "./ReserveDialog";

/** Shows the buttons that move a listing on from its status: reserve, reopen or finish. */
export default function DealButtons({ listing: { id, status }, kind }) {
	const { t } = useTranslation();
	const [isReserving, setReserving] = useState(false);
	const reopen = useChangeListing(id);
	const finish = useChangeListing(id, {
		ask: {
			title: t("listings.seller.finishTitle"),
			message: t("listings.seller.finishMessage"),
			confirmLabel: t("listings.seller.finish"),
		},
	});
	return (
		<>
			{status === "open" && (
				<Button
					grow
					kind={kind}
					label={t("listings.seller.reserve")}
					onPress={() => setReserving(true)}
				/>
			)}
			{status === "reserved" && (
				<>
					<Button
						grow
						kind="quiet"
						label={t("listings.seller.reopen")}
						busy={reopen.pending}
						onPress={() => reopen.run({ status: "open" })}
					/>
					<Button
						grow
						kind={kind}
						label={t("listings.seller.finish")}
						busy={finish.pending}
						onPress={() => finish.run({ status: "done" })}
					/>
				</>
			)}
			{isReserving && <ReserveDialog id={id} onClose={() => setReserving(false)} />}
		</>
	);
}
