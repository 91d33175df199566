import { useState } from "react";
import { useController } from "react-hook-form";
import { useMyPosition } from "../../hooks/map/useMyPosition";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { describePoint } from "../../utils/text/placeText";
import { FieldFrame } from "../form";
import { Button, Stack } from "../ui";
import MapFrame from "./MapFrame";
import PointPicker from "./PointPicker";
import PositionProblem from "./PositionProblem";

const PREVIEW_M = 900;

/**
 * Sets the form's `lat` and `lng`. They stay empty until the user has chosen a point. `near` and
 * `snap` are as for PointPicker.
 */
export default function PointField({ form, near, snap, ...frame }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const lat = useController({ control: form.control, name: "lat" });
	const lng = useController({ control: form.control, name: "lng" });
	const [isPicking, setPicking] = useState(false);
	const position = useMyPosition(choose);
	const point = Number.isFinite(lat.field.value)
		? { lat: lat.field.value, lng: lng.field.value }
		: null;
	const isInvalid = lat.fieldState.invalid || lng.fieldState.invalid;

	function choose(place) {
		const chosen = snap?.(place) ?? place;
		lat.field.onChange(chosen.lat);
		lng.field.onChange(chosen.lng);
		form.clearErrors(["lat", "lng"]);
	}

	return (
		<FieldFrame {...frame} error={isInvalid ? { message: t("map.picker.required") } : undefined}>
			<Stack gap="sm">
				{point && (
					<MapFrame
						still
						centre={point}
						radiusM={PREVIEW_M}
						spot={point}
						caption={describePoint(point)}
						style={styles.preview}
					/>
				)}
				<Stack row wrap gap="sm">
					<Stack style={styles.action}>
						<Button
							kind="quiet"
							icon="navigate"
							label={t("map.useMyLocation")}
							busy={position.pending}
							onPress={position.find}
						/>
					</Stack>
					<Stack style={styles.action}>
						<Button
							kind="quiet"
							icon="map-outline"
							label={t("map.pickOnMap")}
							onPress={() => setPicking(true)}
						/>
					</Stack>
				</Stack>
				<PositionProblem problem={position.problem} />
			</Stack>
			{isPicking && (
				<PointPicker
					title={frame.label}
					initial={point}
					near={near}
					snap={snap}
					onPick={choose}
					onClose={() => setPicking(false)}
				/>
			)}
		</FieldFrame>
	);
}

const useStyles = makeStyles(({ size }) => ({
	preview: { height: size.map },
	action: { flexGrow: 1 },
}));
