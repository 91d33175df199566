import { koreanDate } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { formatDate, formatWeekdays } from "../../utils/text/format";
import { Avatar, Button, Card, CheckRow, Fact, Stack, Text } from "../ui";
import SaveCandidateButton from "../people/SaveCandidateButton";
import DialogButton from "../shifts/DialogButton";
import { AskBackDialog } from "../shifts/OwnerDialogs";

/** Shows a past hire or a saved candidate. `picked` lists the ids of those ticked for an offer. */
export default memo(function RehireCard({ item, picked, onPick, onNote }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isHire = Boolean(item.hiredAt);
	const hue = isHire ? "green" : "sky";
	const hint = isHire
		? t("hiring.candidates.hired", {
				date: formatDate(koreanDate(item.hiredAt)),
				count: item.timesHired,
			})
		: item.categories.map((category) => t(`trade.category.${category}`)).join(" · ");
	const days = !isHire && formatWeekdays(item.availableDays);

	const actions = (
		<>
			<Button grow kind="quiet" label={t("hiring.candidates.note")} onPress={() => onNote(item)} />
			{item.postId && (
				<Button
					grow
					kind="quiet"
					label={t("hiring.candidates.postAgain")}
					onPress={() => navigation.navigate("PostEditor", { from: item.postId })}
				/>
			)}
			{item.canBeAskedBack && (
				<DialogButton
					grow
					kind="quiet"
					icon="repeat"
					label={t("shifts.askBack.action")}
					dialog={(close) => (
						<AskBackDialog person={{ ...item, id: item.seekerId }} hours={item} onClose={close} />
					)}
				/>
			)}
			{!isHire && <SaveCandidateButton seekerId={item.seekerId} />}
		</>
	);
	return (
		<Card hue={hue} actions={actions}>
			<Stack row>
				<Avatar name={item.displayName} hue={hue} />
				<Stack grow>
					<CheckRow
						label={item.displayName}
						hint={hint}
						disabled={item.canBeOffered === false}
						value={item.canBeOffered !== false && picked.includes(item.seekerId)}
						onChange={() => onPick(item)}
					/>
				</Stack>
			</Stack>
			{isHire && <Fact icon="megaphone-outline">{item.postTitle}</Fact>}
			{days ? <Fact icon="calendar-outline">{days}</Fact> : null}
			{item.canBeOffered === false && (
				<Fact icon="eye-off-outline">{t("hiring.candidates.hidden")}</Fact>
			)}
			{item.note ? <Text>{item.note}</Text> : null}
		</Card>
	);
});
