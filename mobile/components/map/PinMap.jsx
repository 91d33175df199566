import { distanceBetween } from "@local-part-time-job/domain";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useTranslation } from "../../src/locales/useTranslation";
import { useTheme } from "../../src/styles/theming";
import { describeArea } from "../../utils/text/placeText";
import MapFrame from "./MapFrame";

const SPAN_M = { least: 900, most: 12_000 };
/** This radius covers every place that rounds to the same coarse point. */
const APPROXIMATE_M = 400;

/**
 * Shows one place on a still map, zoomed out far enough to include the origin when that is near.
 */
export default function PinMap({ point, approximate }) {
	useTranslation();
	const { size } = useTheme();
	const origin = useOrigin().point;
	const distanceM = origin ? distanceBetween(origin, point) : Infinity;
	const showsOrigin = distanceM < SPAN_M.most;

	return (
		<MapFrame
			still
			centre={point}
			radiusM={Math.max(SPAN_M.least, showsOrigin ? distanceM * 1.15 : 0)}
			origin={showsOrigin ? origin : null}
			spot={{ lat: point.lat, lng: point.lng, radiusM: approximate && APPROXIMATE_M }}
			caption={describeArea(point)}
			style={{ height: size.map }}
		/>
	);
}
