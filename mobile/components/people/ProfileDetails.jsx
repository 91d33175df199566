import { CATALOGUE } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatMonths, formatWeekdays } from "../../utils/text/format";
import { listLabels } from "../../utils/text/peopleText";
import { Badge, Fact, Stack, Text } from "../ui";
import Qualifications from "./Qualifications";

/** What a seeker has put on her visible profile. */
export default function ProfileDetails({ profile }) {
	const { t } = useTranslation();
	const when = [listLabels("trade.period", profile.periods), formatWeekdays(profile.availableDays)];

	return (
		<Stack gap="sm">
			{profile.intro ? <Text>{profile.intro}</Text> : null}
			<Stack row wrap gap="xs">
				{profile.categories.map((category) => {
					const { hue, icon } = CATALOGUE[category];
					const months = profile.experienceMonths[category];
					const name = t(`trade.category.${category}`);
					const label = months ? `${name} ${formatMonths(months)}` : name;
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
