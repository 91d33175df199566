import { useTranslation } from "../../src/locales/useTranslation";
import { IconButton } from "../ui";

const OTHER_VIEW = {
	list: { view: "map", icon: "map-outline", label: "map.showMap" },
	map: { view: "list", icon: "list", label: "map.showList" },
};

/** Switches a NearbyList's `view` between "list" and "map". */
export default function ViewToggle({ view, onChange }) {
	const { t } = useTranslation();
	const other = OTHER_VIEW[view];
	return (
		<IconButton icon={other.icon} label={t(other.label)} onPress={() => onChange(other.view)} />
	);
}
