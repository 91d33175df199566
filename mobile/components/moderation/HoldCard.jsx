import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useHoldAppealForm } from "../../hooks/moderation/useStanding";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatGrounds, formatTarget } from "../../utils/text/moderationText";
import { FormDialog } from "../form";
import { Button, Card, Stack, Text } from "../ui";
import AppealField from "./AppealField";
import AppealStatus from "./AppealStatus";
import Findings from "./Findings";

const EDITORS = { post: "PostEditor", shop: "ShopEditor", premises: "ListingEditor" };

function AppealDialog({ id, onClose }) {
	const { t } = useTranslation();
	const form = useHoldAppealForm(id, onClose);
	return (
		<FormDialog
			form={form}
			title={t("moderation.appeal.ask")}
			submitLabel={t("moderation.appeal.send")}
			onClose={onClose}
		>
			<AppealField form={form} />
		</FormDialog>
	);
}

/**
 * Says why the user's own record is hidden, and offers the two remedies: editing it, or asking for
 * a review.
 */
export default memo(function HoldCard({ item: hold, isOnRecord }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isAppealing, setAppealing] = useState(false);
	const { targetType, targetId: id, reason, appeal } = hold;
	const state = reason ? "hidden" : "held";
	const editor = EDITORS[targetType];
	const canAsk = appeal?.status !== "pending";
	const actions = (editor || canAsk) && (
		<>
			{canAsk && (
				<Button
					grow
					kind="quiet"
					label={t("moderation.appeal.ask")}
					onPress={() => setAppealing(true)}
				/>
			)}
			{editor && (
				<Button
					grow
					label={t("moderation.hold.mend")}
					onPress={() => navigation.navigate(editor, { id })}
				/>
			)}
		</>
	);
	return (
		<>
			<Card hue={reason ? "rose" : "amber"} actions={actions}>
				<Stack gap="xxs">
					<Text variant="heading">
						{t(`moderation.notice.moderated_${state}`, { target: formatTarget(targetType) })}
					</Text>
					{hold.label && !isOnRecord ? <Text tone="secondary">{hold.label}</Text> : null}
				</Stack>
				{reason ? (
					<Text hue="rose">{formatGrounds(hold)}</Text>
				) : (
					<Findings findings={hold.findings} />
				)}
				<Text variant="caption" tone="secondary">
					{t(`moderation.hold.${state}`, { context: targetType })}
				</Text>
				<AppealStatus appeal={appeal} />
			</Card>
			{isAppealing && <AppealDialog id={id} onClose={() => setAppealing(false)} />}
		</>
	);
});
