import { useState } from "react";
import { requestLocationPermission } from "../../services/locationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { Banner, Button, Panel, Text } from "../ui";

/** Explains why the app wants the user's location before the system's own prompt appears. */
export default function LocationAsk() {
	const { t } = useTranslation();
	const [isGranted, setGranted] = useState(null);
	return (
		<Panel title={t("account.location.title")} icon="navigate-outline">
			<Text variant="caption" tone="secondary">
				{t("account.location.why")}
			</Text>
			{isGranted === null && (
				<Button
					kind="quiet"
					icon="locate"
					label={t("account.location.allow")}
					onPress={async () => setGranted(await requestLocationPermission())}
				/>
			)}
			{isGranted === true && (
				<Banner hue="green" icon="checkmark-circle" message={t("account.location.granted")} />
			)}
			{isGranted === false && <Banner message={t("account.location.denied")} />}
		</Panel>
	);
}
