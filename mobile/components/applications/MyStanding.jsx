import { useTranslation } from "react-i18next";
import { useMyApplicationTo } from "../../hooks/applications/useApplications";
import { useMyOfferOf } from "../../hooks/applications/useOffers";
import Quote from "../people/Quote";
import StatusBadges from "../people/StatusBadges";
import { Panel } from "../ui";
import { applicationDateline, offerDateline } from "./datelines";

/** On a job's own screen, how the seeker's offer of it and application to it stand. */
export default function MyStanding({ post }) {
	const { t } = useTranslation();
	const { data: offer } = useMyOfferOf(post.id);
	const { data: application } = useMyApplicationTo(post.id);
	return (
		<>
			{offer && (
				<Panel icon="mail" title={t("people.mine.offer")}>
					<StatusBadges record={offer} note={offerDateline(offer)} />
					<Quote text={offer.message} />
				</Panel>
			)}
			{application && (
				<Panel icon="document-text" title={t("people.mine.application")}>
					<StatusBadges record={application} note={applicationDateline(application)} />
				</Panel>
			)}
		</>
	);
}
