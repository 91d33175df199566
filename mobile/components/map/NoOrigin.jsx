import { useState } from "react";
import { ScrollView } from "react-native";
import { locate } from "../../services/locationService";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Button, EmptyState, Skeleton, Stack } from "../ui";
import OriginPicker from "./OriginPicker";

/** Takes the place of a nearby list until there is an origin to measure distances from. */
export default function NoOrigin({ status, header }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isPicking, setPicking] = useState(false);
	const [isAsking, setAsking] = useState(false);
	const canAsk = status === "unasked";

	async function ask() {
		setAsking(true);
		await locate({ ask: true });
		setAsking(false);
	}

	return (
		<ScrollView tabIndex={0} contentContainerStyle={styles.content}>
			{header}
			{status === "locating" ? (
				<Skeleton />
			) : (
				<EmptyState
					icon="location-outline"
					title={t("map.origin.title")}
					hint={t(status === "noFix" ? "map.origin.noFix" : "map.origin.why")}
				>
					<Stack gap="sm" style={!canAsk && styles.pickFirst}>
						<Button
							kind={canAsk ? "primary" : "quiet"}
							icon="navigate"
							label={t("map.useMyLocation")}
							busy={isAsking}
							onPress={ask}
						/>
						<Button
							kind={canAsk ? "quiet" : "primary"}
							icon="map-outline"
							label={t("map.pickOnMap")}
							onPress={() => setPicking(true)}
						/>
					</Stack>
				</EmptyState>
			)}
			{isPicking && <OriginPicker onClose={() => setPicking(false)} />}
		</ScrollView>
	);
}

const useStyles = makeStyles(({ space }) => ({
	content: { gap: space.md, paddingHorizontal: space.lg },
	pickFirst: { flexDirection: "column-reverse" },
}));
