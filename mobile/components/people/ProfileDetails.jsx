import { CATALOGUE } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatWeekdays } from "../../utils/text/format";
import { describeTrade, listLabels } from "../../utils/text/peopleText";
import { Badge, Fact, Stack, Text } from "../ui";
import Qualifications from "./Qualifications";

/** What a seeker has put on a visible profile. */
export default function ProfileDetails({ profile }) {
	useTranslation();
	const when = [listLabels("trade.period", profile.periods), formatWeekdays(profile.availableDays)];

	return (
		<Stack gap="sm">
			{profile.intro ? <Text>{profile.intro}</Text> : null}
			<Stack row wrap gap="xs">
				{profile.categories.map((category) => {
					const { hue, icon } = CATALOGUE[category];
					const label = describeTrade(profile, category);
					return <Badge key={category} {...{ label, hue, icon }} />;
				})}
			</Stack>
			<Stack gap="xs">
				<Fact icon="calendar-outline">{when.filter(Boolean).join(" / ")}</Fact>
				{profile.specialties.length > 0 && (
					<Fact icon="star-outline">{listLabels("trade.specialty", profile.specialties)}</Fact>
				)}
				<Qualifications record={profile} certificates={profile.certificates} />
			</Stack>
		</Stack>
	);
}
