import { BUYER_CHECKS } from "@local-part-time-job/domain";
import { useAction } from "../../../hooks/shared/useAction";
import { setListingCheck } from "../../../services/listingService";
import { useTranslation } from "../../../src/locales/useTranslation";
import { CheckRow, Fold, Panel } from "../../ui";

function Item({ listing, item }) {
	const { t } = useTranslation();
	const tick = useAction((isDone) => setListingCheck(listing.id, item, isDone), {
		changes: ["listings"],
	});
	return (
		<CheckRow
			label={t(`listings.check.${item}`)}
			hint={t(`listings.checkHint.${item}`)}
			value={listing.checks.includes(item)}
			onChange={tick.run}
		/>
	);
}

export default function BuyerChecklist({ listing }) {
	const { t } = useTranslation();
	const items = BUYER_CHECKS.filter(
		(item) => listing.dealType !== "sale" || item !== "landlord_consent",
	);
	const done = items.filter((item) => listing.checks.includes(item)).length;
	return (
		<Panel>
			<Fold icon="checkmark-done" label={t("listings.checklist", { done, total: items.length })}>
				{items.map((item) => (
					<Item key={item} listing={listing} item={item} />
				))}
			</Fold>
		</Panel>
	);
}
