import { distanceBetween, formatDistance } from "@local-part-time-job/domain";
import { changeShop } from "../../services/shopService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { useMyPosition } from "../map/useMyPosition";
import { useAction } from "../shared/useAction";

/**
 * An owner who is further than this from the pin is probably not at the shop, so is asked first.
 */
const SURELY_NEAR_M = 1000;

/** Moves a shop's pin to where its owner is standing. It returns `{ find, pending, problem }`. */
export function usePinFix(shop) {
	const { t } = useTranslation();
	const move = useAction((point) => changeShop(shop.id, point), {
		changes: ["shops"],
		success: t("shops.pinFix.done"),
	});

	async function moveTo(point) {
		const metres = distanceBetween(shop, point);
		const question = {
			title: t("shops.pinFix.farTitle"),
			message: t("shops.pinFix.farMessage", { distance: formatDistance(metres) }),
			confirmLabel: t("shops.pinFix.confirm"),
		};
		if (metres <= SURELY_NEAR_M || (await confirm(question))) move.run(point);
	}
	const position = useMyPosition(moveTo, { freshOnly: true });
	return { ...position, pending: position.pending || move.pending };
}
