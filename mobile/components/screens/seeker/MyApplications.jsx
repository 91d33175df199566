import { APPLICANT_STANDINGS } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMyStandings } from "../../../hooks/applications/useApplications";
import { useMyOffers } from "../../../hooks/applications/useOffers";
import { useTalentProfile } from "../../../hooks/talent/useTalent";
import MyPostCard from "../../applications/MyPostCard";
import { QueryList } from "../../shared";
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

/** The `list` param chooses the list, so that a notice can lead to the offers. */
export default function MyApplications({ navigation, route }) {
	const { t } = useTranslation();
	const list = route.params?.list === "offers" ? "offers" : "applications";
	const waiting = useMyOffers("sent").data?.length;
	const offersLabel = waiting
		? t("people.mine.offersWaiting", { waiting })
		: t("people.mine.offers");
	const lists = (
		<Pills
			label={t("people.mine.title")}
			options={[
				{ value: "applications", label: t("people.mine.applications"), icon: "document-text" },
				{ value: "offers", label: offersLabel, icon: "mail" },
			]}
			value={list}
			onChange={(chosen) => navigation.setParams({ list: chosen })}
		/>
	);
	return (
		<Screen title={t("people.mine.title")} top={lists}>
			{list === "offers" ? <Offers /> : <Applications />}
		</Screen>
	);
}
