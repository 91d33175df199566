import { groupDigits } from "@local-part-time-job/domain";
import { useState } from "react";
import { usePins } from "../../hooks/map/usePins";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { LastUpdated } from "../shared";
import { View } from "../ui";
import MapFrame from "./MapFrame";
import PinSheet from "./PinSheet";

/** Shows everything within `radiusKm` of `origin` as pins. Tapping a pin lists what is there. */
export default function NearbyMap({ origin, radiusKm, source, query, row, rowProps, empty }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { pins, truncated, isPending } = usePins(source, origin, query.data);
	const [tapped, setTapped] = useState(null);
	const chosen = pins.find(([lat, lng]) => lat === tapped?.[0] && lng === tapped?.[1]);
	const total = groupDigits(pins.reduce((sum, [, , count]) => sum + count, 0));

	return (
		<View style={styles.page}>
			<LastUpdated query={query} />
			<MapFrame
				centre={origin}
				radiusM={radiusKm * 1000}
				origin={origin}
				pins={pins}
				chosen={chosen}
				onPin={setTapped}
				caption={isPending ? null : t(truncated ? "map.truncated" : "map.total", { total })}
				style={styles.map}
			/>
			{query.data?.length === 0 && empty}
			{chosen && (
				<PinSheet
					{...{ source, origin, row, rowProps }}
					pin={chosen}
					knownRows={query.data}
					onClose={() => setTapped(null)}
				/>
			)}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	page: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
	map: { flex: 1 },
}));
