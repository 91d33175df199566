import {
	earlyMinutesOf,
	hasBegun,
	hasEarlyQuestion,
	isGap,
	stageOf,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useSettling, useShiftChange } from "../../hooks/shifts/useOwnerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";
import CoverDialog from "./CoverDialog";
import DialogButton from "./DialogButton";
import { AgreeButton, ProposeButton } from "./Proposal";

function CoverButton({ shift }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { cover } = shift;
	if (cover?.isOpen)
		return (
			<Button
				grow
				kind={cover.waiting > 0 ? "primary" : "quiet"}
				label={t(cover.waiting > 0 ? "shifts.cover.waiting" : "shifts.cover.searching", {
					people: cover.waiting,
				})}
				onPress={() => navigation.navigate("Applicants", { id: cover.postId })}
			/>
		);
	return (
		<DialogButton
			grow
			icon="megaphone"
			label={t("shifts.cover.action")}
			dialog={(close) => <CoverDialog shift={shift} onClose={close} />}
		/>
	);
}

function NoShowButton({ shift }) {
	const { t } = useTranslation();
	const { pending, run } = useShiftChange(shift);
	const mark = () => run({ status: "no_show" });
	return (
		<Button grow kind="quiet" label={t("shifts.noShow.action")} busy={pending} onPress={mark} />
	);
}

function AsPlannedButton({ shift }) {
	const { t } = useTranslation();
	const { pending, run } = useSettling(shift);
	return <Button grow label={t("shifts.asPlanned.action")} busy={pending} onPress={run} />;
}

function CountEarlyButton({ shift }) {
	const { t } = useTranslation();
	const { pending, run } = useShiftChange(shift);
	const label = t("shifts.early.count", { minutes: earlyMinutesOf(shift) });
	const count = () => run({ earlyCounts: true });
	return <Button grow kind="quiet" label={label} busy={pending} onPress={count} />;
}

/** The button for the one thing that the owner needs to do about a shift now, or null. */
export function ownerActionFor(shift, now) {
	if (shift.proposal) return shift.proposal.by === "worker" ? <AgreeButton shift={shift} /> : null;
	if (isGap(shift, now)) return <CoverButton shift={shift} />;
	const stage = stageOf(shift, now);
	if (stage === "late" && hasBegun(shift, now)) return <NoShowButton shift={shift} />;
	if (stage === "unfinished" || shift.disputed) return <ProposeButton shift={shift} />;
	if (stage === "unclocked") return <AsPlannedButton shift={shift} />;
	return stage === "done" && hasEarlyQuestion(shift) ? <CountEarlyButton shift={shift} /> : null;
}
