import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useOfferAnswers } from "../../hooks/useOffers";
import { formatWhen } from "../../utils/format";
import { Button } from "../ui";
import ChatButton from "../people/ChatButton";
import MyJobCard from "./MyJobCard";
import Quote from "../people/Quote";

function Answers({ id }) {
	const { t } = useTranslation();
	const { accept, decline } = useOfferAnswers(id);
	return (
		<>
			<Button
				grow
				kind="quiet"
				label={t("people.mine.decline")}
				busy={decline.pending}
				onPress={decline.run}
			/>
			<Button grow label={t("people.mine.accept")} busy={accept.pending} onPress={accept.run} />
		</>
	);
}

function MyOfferCard({ item: offer }) {
	const { t } = useTranslation();
	const { id, status, message, createdAt, expiresAt } = offer;
	const actions = {
		sent: <Answers id={id} />,
		accepted: <ChatButton contextType="offer" contextId={id} />,
	};
	return (
		<MyJobCard
			record={offer}
			note={
				status === "sent"
					? t("people.mine.answerBy", { when: formatWhen(expiresAt) })
					: t("people.mine.offeredOn", { when: formatWhen(createdAt) })
			}
			changesTitle={t("people.mine.changedSinceOffer")}
			actions={actions[status]}
		>
			<Quote text={message} />
		</MyJobCard>
	);
}

export default memo(MyOfferCard);
