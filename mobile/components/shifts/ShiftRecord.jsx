// These panels show what is on record about a shift. The owner and the worker see the same.
import { earlyMinutesOf } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatMinutes } from "../../utils/text/format";
import { describeEvent, formatClaim, formatClock } from "../../utils/text/shiftText";
import Quote from "../people/Quote";
import { Banner, Fold, LabelledValue, Panel, Text } from "../ui";

export function NoShowNote({ shift }) {
	const { t } = useTranslation();
	return (
		<>
			<Banner hue="rose" icon="alert-circle" message={t("shifts.noShow.private")} />
			<Quote text={shift.reply} />
		</>
	);
}

/** A clocked time is worth a line only when it is not the time that counts. */
const differs = (clocked, counted) => Boolean(clocked) && formatClock(clocked) !== counted;

export function WorkedPanel({ shift }) {
	const { t } = useTranslation();
	const { worked, clockIn, clockOut, earlyCounts } = shift;
	const early = earlyMinutesOf(shift);
	return (
		<Panel icon="time" title={t("shifts.worked.title")}>
			<LabelledValue strong label={formatClaim(worked)} value={formatMinutes(worked.minutes)} />
			{differs(clockIn, worked.startTime) && (
				<LabelledValue minor label={t("shifts.worked.in")} value={formatClock(clockIn)} />
			)}
			{differs(clockOut, worked.endTime) && (
				<LabelledValue minor label={t("shifts.worked.out")} value={formatClock(clockOut)} />
			)}
			{early > 0 && !earlyCounts && (
				<Text variant="caption" tone="secondary">
					{t(earlyCounts === null ? "shifts.early.waiting" : "shifts.early.left", {
						minutes: early,
					})}
				</Text>
			)}
		</Panel>
	);
}

export function ShiftHistory({ history }) {
	const { t } = useTranslation();
	return (
		<Fold icon="list" label={t("shifts.history")}>
			{history.map(describeEvent).map(({ what, detail, when }, index) => (
				<LabelledValue key={index} minor label={what} value={when} hint={detail} />
			))}
		</Fold>
	);
}
