import { Stack } from "../ui";
import LocationBanner from "./LocationBanner";
import OriginButton from "./OriginButton";

/**
 * The origin button, on a line that it shares with `end`. A banner follows if location is refused.
 */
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
