import { Stack } from "../ui";
import LocationBanner from "./LocationBanner";
import OriginButton from "./OriginButton";

/** Shows the origin button on one line with `end`, above a banner if location access is denied. */
export default function OriginBar({ radius, end }) {
	return (
		<Stack gap="xs">
			<Stack row gap="sm">
				<OriginButton radius={radius} />
				{end}
			</Stack>
			<LocationBanner />
		</Stack>
	);
}
