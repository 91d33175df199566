import { formatDistance, LANDMARKS } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { helpfulLandmark, landmarkName } from "../../utils/text/placeText";
import { Icon, View } from "../ui";
import MapLabel, { LABEL_BOX } from "./MapLabel";

const overlap = (a, b) =>
	Math.abs(a.x - b.x) < LABEL_BOX.width * 0.8 && Math.abs(a.y - b.y) < LABEL_BOX.height;

/** The scale bar is drawn in the bottom left corner. */
const isUnderScale = (view, { x, y }) =>
	x < LABEL_BOX.width * 1.2 && y > view.height - LABEL_BOX.height * 2;

/** Picks the landmarks in view whose names do not overlap. Those listed earlier take priority. */
function labelled(view) {
	const shown = [];
	for (const landmark of LANDMARKS) {
		const at = view.place(landmark);
		const isClear = view.holds(at, -LABEL_BOX.height / 2) && !isUnderScale(view, at);
		if (isClear && !shown.some((other) => overlap(other, at))) shown.push({ landmark, ...at });
	}
	return shown;
}

/** Points from near the frame's edge to the nearest landmark beyond it. */
function Signpost({ view }) {
	const nearest = helpfulLandmark(view.camera);
	if (!nearest) return null;
	const [midX, midY] = [view.width / 2, view.height / 2];
	const at = view.place(nearest.landmark);
	const [east, south] = [at.x - midX, at.y - midY];
	const span = Math.min(
		(midX - LABEL_BOX.width * 0.8) / Math.abs(east),
		(midY - LABEL_BOX.height * 1.5) / Math.abs(south),
	);
	return (
		<MapLabel
			x={midX + east * span}
			y={midY + south * span}
			text={`${landmarkName(nearest.landmark)}\n${formatDistance(nearest.distanceM)}`}
		>
			<View style={{ transform: [{ rotate: `${Math.atan2(south, east)}rad` }] }}>
				<Icon name="arrow-forward" size="sm" />
			</View>
		</MapLabel>
	);
}

/**
 * Draws the names of the landmarks in view. If there are none and `pointsOut` is set, it draws an
 * arrow towards the nearest one instead.
 */
export default function Landmarks({ view, origin, pointsOut }) {
	useTranslation();
	const { size } = useTheme();
	const styles = useStyles();
	const shown = labelled(view);
	if (shown.length === 0) return pointsOut && <Signpost view={view} />;

	const dot = origin && view.place(origin);
	return shown.map(({ landmark, x, y }) => {
		// If the origin's dot would cover the name, the name is moved aside.
		const isCovered = dot && Math.hypot(x - dot.x, y + size.dot - dot.y) < size.count;
		return (
			<MapLabel
				key={landmark.name.en}
				x={x}
				y={isCovered ? dot.y + size.step / 2 : y}
				text={landmarkName(landmark)}
			>
				{!isCovered && <View style={styles.dot} />}
			</MapLabel>
		);
	});
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	dot: {
		width: size.dot,
		height: size.dot,
		marginBottom: space.xxs,
		borderRadius: radius.full,
		backgroundColor: colors.secondary,
	},
}));
