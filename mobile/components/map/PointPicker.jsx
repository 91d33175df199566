import { LANDMARKS } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useMyPosition } from "../../hooks/map/useMyPosition";
import { useOriginStore } from "../../src/stores/useOriginStore";
import { useTheme } from "../../src/styles/theming";
import { describePoint, landmarkName } from "../../utils/text/placeText";
import { FieldFrame, Select } from "../form";
import { Button, Dialog, Stack } from "../ui";
import MapFrame from "./MapFrame";
import PositionProblem from "./PositionProblem";

const SPAN_M = { point: 1200, city: 9000 };

/**
 * A map that moves beneath a fixed pin. It opens on `initial`, else on the last known point; with
 * neither it shows Seoul, which cannot be confirmed until the user has chosen something.
 */
export default function PointPicker({ title, initial, onPick, onClose }) {
	const { t } = useTranslation();
	const { size } = useTheme();
	const { height } = useWindowDimensions();
	const lastKnown = useOriginStore(({ fix, picked }) => fix ?? picked);
	const [start, setStart] = useState(initial ?? lastKnown);
	const [point, setPoint] = useState(start);
	const [jumps, setJumps] = useState(0);
	const position = useMyPosition(jumpTo);

	function jumpTo(place) {
		setStart(place);
		setPoint(place);
		setJumps((count) => count + 1);
	}

	function confirmPoint() {
		onPick({ lat: point.lat, lng: point.lng });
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
					centre={start ?? LANDMARKS[0]}
					radiusM={start ? SPAN_M.point : SPAN_M.city}
					resetKey={jumps}
					onAim={setPoint}
					caption={point ? describePoint(point) : t("map.picker.hint")}
					style={{ height: Math.min(size.tallMap, height * 0.38) }}
				/>
				<FieldFrame label={t("map.picker.landmark")}>
					<Select
						label={t("map.picker.landmark")}
						options={landmarks}
						value={LANDMARKS.indexOf(point)}
						onChange={(index) => index !== null && jumpTo(LANDMARKS[index])}
					/>
				</FieldFrame>
			</Stack>
		</Dialog>
	);
}
