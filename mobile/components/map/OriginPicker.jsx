import { useTranslation } from "../../src/locales/useTranslation";
import { pickOrigin, useOriginStore } from "../../src/stores/useOriginStore";
import PointPicker from "./PointPicker";

/** Lets the user pick, on a map, the origin from which the lists measure distances. */
export default function OriginPicker({ onClose }) {
	const { t } = useTranslation();
	const picked = useOriginStore((origin) => origin.picked);
	return (
		<PointPicker
			title={t("map.pickOnMap")}
			initial={picked}
			onPick={pickOrigin}
			onClose={onClose}
		/>
	);
}
