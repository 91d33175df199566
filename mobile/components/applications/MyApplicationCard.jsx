import { canMoveApplication } from "@local-part-time-job/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWithdrawal } from "../../hooks/applications/useApplications";
import { Button, Fact } from "../ui";
import ChatButton from "../people/ChatButton";
import { applicationDateline } from "./datelines";
import MyPostCard from "./MyPostCard";

function MyApplicationCard({ item: application }) {
	const { t } = useTranslation();
	const { id, status, post, resume } = application;
	const withdrawal = useWithdrawal(id);
	const actions = [
		canMoveApplication(status, "withdrawn") && (
			<Button
				key="withdraw"
				grow
				kind="quiet"
				label={t("people.mine.withdraw")}
				busy={withdrawal.pending}
				onPress={withdrawal.run}
			/>
		),
		status !== "withdrawn" && !post.deleted && (
			<ChatButton key="chat" contextType="application" contextId={id} />
		),
	];
	return (
		<MyPostCard
			record={application}
			note={applicationDateline(application)}
			changesTitle={t("people.mine.changedSinceApplying")}
			actions={actions.some(Boolean) && actions}
		>
			<Fact icon="document-text-outline">{resume.title}</Fact>
		</MyPostCard>
	);
}

export default memo(MyApplicationCard);
