import { Stack } from "../ui";
import LocationBanner from "./LocationBanner";
import OriginButton from "./OriginButton";

/** The origin on a line that `end` shares, above the banner if location is refused. */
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
