import { APPLICANT_STANDINGS } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useMyStandings } from "../../../hooks/applications/useApplications";
import { useMyOffers } from "../../../hooks/applications/useOffers";
import { useMyWork } from "../../../hooks/shifts/useShifts";
import { useTalentProfile } from "../../../hooks/talent/useTalent";
import { useTranslation } from "../../../src/locales/useTranslation";
import MyPostCard from "../../applications/MyPostCard";
import EarningsButton from "../../papers/EarningsButton";
import ToSign from "../../papers/ToSign";
import { QueryList } from "../../shared";
import MyShifts from "../../shifts/MyShifts";
import { Button, EmptyState, Pills, Screen } from "../../ui";

function Applications() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const empty = (
		<EmptyState
			icon="document-text-outline"
			title={t("people.mine.noApplications")}
			hint={t("people.mine.noApplicationsHint")}
		>
			<Button label={t("people.mine.findPosts")} onPress={() => navigation.navigate("Home")} />
		</EmptyState>
	);
	return (
		<QueryList
			query={useMyStandings({ standing: APPLICANT_STANDINGS })}
			row={MyPostCard}
			header={<ToSign />}
			empty={empty}
		/>
	);
}

function Offers() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: profile } = useTalentProfile();
	const empty = (
		<EmptyState
			icon="mail-open-outline"
			title={t("people.mine.noOffers")}
			hint={profile?.visible ? t("people.mine.noOffersVisible") : t("people.mine.noOffersHidden")}
		>
			<Button
				label={profile ? t("people.profile.edit") : t("people.profile.create")}
				onPress={() => navigation.navigate("TalentProfile")}
			/>
		</EmptyState>
	);
	return <QueryList query={useMyStandings({ via: "offer" })} row={MyPostCard} empty={empty} />;
}

const LISTS = ["shifts", "applications", "offers"];

/**
 * Opens on the shifts if the seeker has any, and otherwise on the applications. The `list` param
 * lets a notice open a particular list.
 */
export default function MyApplications({ navigation, route }) {
	const { t } = useTranslation();
	const work = useMyWork();
	const isDeciding = work.isLoading && !route.params?.list;
	const usual = isDeciding || work.data?.length > 0 ? "shifts" : "applications";
	const list = LISTS.find((name) => name === route.params?.list) ?? usual;
	const waiting = useMyOffers("sent").data?.length;
	const labelOf = (name) =>
		name === "offers" && waiting
			? t("people.mine.offersWaiting", { waiting })
			: t(`people.mine.${name}`);
	const lists = (
		<Pills
			label={t("people.mine.title")}
			options={LISTS.map((value) => ({ value, label: labelOf(value) }))}
			value={list}
			onChange={(chosen) => navigation.setParams({ list: chosen })}
		/>
	);
	return (
		<Screen title={t("people.mine.title")} actions={<EarningsButton />} top={lists}>
			{list === "shifts" && <MyShifts query={work} />}
			{list === "applications" && <Applications />}
			{list === "offers" && <Offers />}
		</Screen>
	);
}
