import { useTranslation } from "react-i18next";
import { Chip } from "../ui";

const OTHER_VIEW = {
	list: { view: "map", icon: "map-outline", name: "map.showMap" },
	map: { view: "list", icon: "list", name: "map.showList" },
};

/** Switches a NearbyList's `view` between "list" and "map". */
export default function ViewToggle({ view, onChange }) {
	const { t } = useTranslation();
	const other = OTHER_VIEW[view];
	return (
		<Chip
			role="button"
			icon={other.icon}
			label={t(`map.${other.view}`)}
			name={t(other.name)}
			onPress={() => onChange(other.view)}
		/>
	);
}
