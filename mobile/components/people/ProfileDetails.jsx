import { CATALOGUE, payFieldOf } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { describeAvailability, describeTrade, listLabels } from "../../utils/text/peopleText";
import { formatWage } from "../../utils/text/postText";
import { Badge, Fact, Stack, Text } from "../ui";
import Qualifications from "./Qualifications";

/** What a seeker has put on a visible profile. */
export default function ProfileDetails({ profile }) {
	const { t } = useTranslation();
	const { desiredPayType: payType, desiredPay } = profile;
	const pay = { payType, [payFieldOf({ payType })]: desiredPay };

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
				<Fact icon="calendar-outline">{describeAvailability(profile)}</Fact>
				{desiredPay && (
					<Fact icon="wallet-outline">{t("people.profile.wants", { pay: formatWage(pay) })}</Fact>
				)}
				{profile.specialties.length > 0 && (
					<Fact icon="star-outline">{listLabels("trade.specialty", profile.specialties)}</Fact>
				)}
				<Qualifications record={profile} certificates={profile.certificates} />
			</Stack>
		</Stack>
	);
}
