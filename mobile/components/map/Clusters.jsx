import { distanceBetween, formatDistance, groupDigits } from "@local-part-time-job/domain";
import { memo, useMemo } from "react";
import Supercluster from "supercluster";
import { useTranslation } from "../../src/locales/useTranslation";
import { MAP_LABEL } from "../../src/styles/themes";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { panned, ZOOMS } from "../../utils/geometry/mercator";
import { Tappable, Text, View } from "../ui";
import { CLUSTERING, pinFeatures, pointOf } from "./pinFeatures";

const indexOf = (pins) =>
	new Supercluster({
		radius: CLUSTERING.radius,
		minZoom: ZOOMS.min,
		maxZoom: CLUSTERING.maxZoom,
		map: ({ count }) => ({ count }),
		reduce: (sum, { count }) => (sum.count += count),
	}).load(pinFeatures(pins));

/** A cluster is drawn with a halo, and a single item as a plain dot. */
const Bubble = memo(function Bubble({ count, isCluster, isChosen }) {
	const styles = useStyles();
	return (
		<View style={isCluster && styles.halo}>
			<View style={[styles.bubble, count === 1 && styles.lone, isChosen && styles.chosen]}>
				{count > 1 && (
					<Text tone="onAccent" allowFontScaling={false} style={MAP_LABEL}>
						{groupDigits(count)}
					</Text>
				)}
			</View>
		</View>
	);
});

/** Draws the pins that are in view, merging those that are close together into clusters. */
export default function Clusters({ view, pins, origin, chosen, onPin, onMove, isDragging }) {
	const { t } = useTranslation();
	const { size } = useTheme();
	const styles = useStyles();
	const index = useMemo(() => indexOf(pins), [pins]);
	const { camera, width, height } = view;
	const [southWest, northEast] = [-1, 1].map((sign) =>
		panned(camera, (sign * (width + size.touch)) / 2, (-sign * (height + size.touch)) / 2),
	);
	const bounds = [southWest.lng, southWest.lat, northEast.lng, northEast.lat];

	return index.getClusters(bounds, Math.round(camera.zoom)).map((feature) => {
		const { cluster: isCluster, count, pin } = feature.properties;
		const point = pointOf(feature);
		const { x, y } = view.place(point);
		const label = t(isCluster ? "map.cluster" : "map.pin", {
			total: groupDigits(count),
			distance: formatDistance(distanceBetween(origin, point)),
		});
		const open = () =>
			isCluster
				? onMove({ ...point, zoom: index.getClusterExpansionZoom(feature.id) })
				: onPin(pins[pin]);
		return (
			<Tappable
				key={feature.id ?? `pin ${pin}`}
				label={label}
				onPress={() => isDragging || open()}
				style={[styles.target, { transform: [{ translateX: x }, { translateY: y }] }]}
			>
				<Bubble count={count} isCluster={isCluster} isChosen={!isCluster && pins[pin] === chosen} />
			</Tappable>
		);
	});
}

const useStyles = makeStyles(({ colors, hues, radius, size, space }) => ({
	target: {
		position: "absolute",
		left: -size.touch / 2,
		top: -size.touch / 2,
		alignItems: "center",
		justifyContent: "center",
	},
	bubble: {
		minWidth: size.step,
		minHeight: size.step,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: space.xs,
		borderRadius: radius.full,
		borderWidth: 2 * size.hairline,
		borderColor: colors.card,
		backgroundColor: colors.accent,
	},
	lone: { minWidth: size.count, minHeight: size.count },
	chosen: { backgroundColor: colors.text },
	halo: { padding: space.xs, borderRadius: radius.full, backgroundColor: hues.amber.rim },
}));
