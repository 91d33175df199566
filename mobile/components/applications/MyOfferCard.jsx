import { memo } from "react";
import { useTranslation } from "react-i18next";
import ChatButton from "../people/ChatButton";
import Quote from "../people/Quote";
import { offerDateline } from "./datelines";
import MyPostCard from "./MyPostCard";
import OfferAnswers from "./OfferAnswers";

function MyOfferCard({ item: offer }) {
	const { t } = useTranslation();
	const { id, status, message } = offer;
	const chat = { contextType: "offer", contextId: id };
	const actions = {
		sent: (
			<>
				<ChatButton compact {...chat} />
				<OfferAnswers id={id} />
			</>
		),
		accepted: <ChatButton {...chat} />,
	};
	return (
		<MyPostCard
			record={offer}
			note={offerDateline(offer)}
			changesTitle={t("people.mine.changedSinceOffer")}
			actions={actions[status]}
		>
			<Quote text={message} />
		</MyPostCard>
	);
}

export default memo(MyOfferCard);
