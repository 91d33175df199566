import { useState } from "react";
import { useHomeArea, useOrigin } from "../../hooks/map/useOrigin";
import { useMyShops } from "../../hooks/shops/useShops";
import { locate } from "../../services/locationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { pickOrigin, useOriginStore } from "../../src/stores/useOriginStore";
import { useUser } from "../../src/stores/useSessionStore";
import { describeArea } from "../../utils/text/placeText";
import { FieldFrame } from "../form";
import { RadiusPills } from "../shared";
import { Dialog, Icon, Row, SharedWindow } from "../ui";
import OriginPicker from "./OriginPicker";

export const ORIGIN_ICONS = { here: "navigate", home: "home", picked: "location" };

function ShopRows({ onClose }) {
	function choose(shop) {
		pickOrigin(shop);
		onClose();
	}
	return useMyShops().data?.map((shop) => (
		<Row
			key={shop.id}
			icon="storefront"
			label={shop.name}
			hint={shop.addressText}
			end={null}
			onPress={() => choose(shop)}
		/>
	));
}

function OriginChoices({ radius, onPickOnMap, onClose }) {
	const { t } = useTranslation();
	const { source } = useOrigin();
	const { fix, picked } = useOriginStore();
	const home = useHomeArea();
	const isOwner = useUser()?.activeRole === "owner";

	function choose(choice) {
		useOriginStore.setState({ choice });
		if (choice === "here") locate({ ask: true });
		onClose();
	}

	const choiceRow = (choice, point) => (
		<Row
			icon={ORIGIN_ICONS[choice]}
			label={t(`map.origin.${choice}`)}
			hint={point && describeArea(point)}
			end={source === choice ? <Icon name="checkmark-circle" size="lg" tone="accent" /> : null}
			onPress={() => choose(choice)}
		/>
	);

	return (
		<Dialog sheet title={t("map.origin.title")} onClose={onClose}>
			{choiceRow("here", fix)}
			{home && choiceRow("home", home)}
			{isOwner && <ShopRows onClose={onClose} />}
			{picked && choiceRow("picked", picked)}
			<Row icon="map" label={t("map.pickOnMap")} onPress={onPickOnMap} />
			{radius && (
				<FieldFrame label={t("common.radius")}>
					<RadiusPills radii={radius.choices} value={radius.km} onChange={radius.onChange} />
				</FieldFrame>
			)}
		</Dialog>
	);
}

export default function OriginDialog({ radius, onClose }) {
	const [isPicking, setPicking] = useState(false);
	return (
		<SharedWindow>
			{isPicking ? (
				<OriginPicker onClose={onClose} />
			) : (
				<OriginChoices radius={radius} onPickOnMap={() => setPicking(true)} onClose={onClose} />
			)}
		</SharedWindow>
	);
}
