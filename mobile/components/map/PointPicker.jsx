import { LANDMARKS } from "@local-part-time-job/domain";
import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useMyPosition, usePositionOnOpening } from "../../hooks/map/useMyPosition";
import { useTranslation } from "../../src/locales/useTranslation";
import { useOriginStore } from "../../src/stores/useOriginStore";
import { useTheme } from "../../src/styles/theming";
import { describePoint, landmarkName } from "../../utils/text/placeText";
import { FieldFrame, Select } from "../form";
import { Button, Dialog, Stack } from "../ui";
import MapFrame from "./MapFrame";
import PastedPoint from "./PastedPoint";
import PositionProblem from "./PositionProblem";

const SPAN_M = 1200;

/** When no starting point is known, the map shows the whole country and not any one city. */
const KOREA = { centre: { lat: 35.9, lng: 127.8 }, radiusM: 320_000 };

/**
 * Lets the user pick a point by moving a map beneath a fixed pin. The map opens on `initial`, or
 * failing that on the user's position, or failing that on `near`. `near` is only somewhere to
 * start, so the user has to move the map before confirming. `snap(point)` returns the point that
 * will be stored, and the pin is drawn there.
 */
export default function PointPicker({ title, initial, near, snap, onPick, onClose }) {
	const { t } = useTranslation();
	const { size } = useTheme();
	const { height } = useWindowDimensions();
	const known = useOriginStore(({ fix, picked }) => initial ?? fix ?? (near ? null : picked));
	const [start, setStart] = useState(known ?? near);
	const [aim, setAim] = useState(known);
	const point = aim && (snap?.(aim) ?? { lat: aim.lat, lng: aim.lng });
	const hasChosen = useRef(false);
	const [jumps, setJumps] = useState(0);
	const position = useMyPosition(jumpTo);

	usePositionOnOpening((here) => hasChosen.current || jumpTo(here), !initial);

	function aimAt(place) {
		hasChosen.current = true;
		setAim(place);
	}

	function jumpTo(place) {
		setStart(place);
		aimAt(place);
		setJumps((count) => count + 1);
	}

	function confirmPoint() {
		onPick(point);
		onClose();
	}

	const landmarks = LANDMARKS.map((landmark, value) => ({
		value,
		label: `${t(`map.region.${landmark.region}`)} · ${landmarkName(landmark)}`,
	}));

	return (
		<Dialog
			sheet
			title={title}
			onClose={onClose}
			footer={
				<Button grow label={t("map.picker.confirm")} disabled={!point} onPress={confirmPoint} />
			}
		>
			<Stack>
				<Button
					kind={point ? "quiet" : "primary"}
					icon="navigate"
					label={t("map.useMyLocation")}
					busy={position.pending}
					onPress={position.find}
				/>
				<PositionProblem problem={position.problem} />
				<MapFrame
					{...(start ? { centre: start, radiusM: SPAN_M } : KOREA)}
					resetKey={jumps}
					onAim={aimAt}
					snap={snap}
					caption={point ? describePoint(point) : t("map.picker.hint")}
					style={{ height: Math.min(size.tallMap, height * 0.38) }}
				/>
				<FieldFrame label={t("map.picker.landmark")}>
					<Select
						label={t("map.picker.landmark")}
						options={landmarks}
						value={LANDMARKS.indexOf(aim)}
						onChange={(index) => index !== null && jumpTo(LANDMARKS[index])}
					/>
				</FieldFrame>
				<PastedPoint onFound={jumpTo} />
			</Stack>
		</Dialog>
	);
}
