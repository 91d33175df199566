import { koreanDate } from "@local-part-time-job/domain";
import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate, formatWeekdays } from "../../utils/text/format";
import { listLabels } from "../../utils/text/peopleText";
import DialogButton from "../shifts/DialogButton";
import { AskBackDialog } from "../shifts/OwnerDialogs";
import { Card, CheckRow, Fact, IconButton, Stack } from "../ui";

/** Shows a past hire or a saved candidate. `picked` lists the ids of those ticked for an offer. */
export default memo(function RehireCard({ item, picked, onPick, onMore }) {
	const { t } = useTranslation();
	const isHire = Boolean(item.hiredAt);
	const hint = isHire
		? [
				item.postTitle,
				t(item.timesHired > 1 ? "hiring.candidates.hiredOften" : "hiring.candidates.hired", {
					date: formatDate(koreanDate(item.hiredAt)),
					times: item.timesHired,
				}),
			]
		: [listLabels("trade.category", item.categories), formatWeekdays(item.availableDays)];
	const askBack = item.canBeAskedBack && (
		<DialogButton
			grow
			kind="quiet"
			label={t("shifts.askBack.action")}
			dialog={(close) => (
				<AskBackDialog person={{ ...item, id: item.seekerId }} hours={item} onClose={close} />
			)}
		/>
	);
	return (
		<Card hue={isHire ? "green" : "sky"} actions={askBack}>
			<Stack row gap="xs">
				<Stack grow>
					<CheckRow
						label={item.displayName}
						hint={hint.filter(Boolean).join("\n")}
						disabled={item.canBeOffered === false}
						value={item.canBeOffered !== false && picked.includes(item.seekerId)}
						onChange={() => onPick(item)}
					/>
				</Stack>
				<IconButton
					icon="ellipsis-vertical"
					tone="secondary"
					label={t("hiring.candidates.more", { name: item.displayName })}
					onPress={() => onMore(item)}
				/>
			</Stack>
			{item.canBeOffered === false && (
				<Fact icon="eye-off-outline">{t("hiring.candidates.hidden")}</Fact>
			)}
			{item.note ? <Fact icon="create-outline">{item.note}</Fact> : null}
		</Card>
	);
});
