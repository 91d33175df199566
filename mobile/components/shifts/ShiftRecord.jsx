// These panels show what is on record about a shift. The owner and the worker see the same.
import { earlyMinutesOf } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatMinutes } from "../../utils/text/format";
import { describeEvent, formatClaim, formatClock } from "../../utils/text/shiftText";
import Quote from "../people/Quote";
import { Banner, LabelledValue, Panel, Stack, Text } from "../ui";

export function NoShowNote({ shift }) {
	const { t } = useTranslation();
	return (
		<>
			<Banner hue="rose" icon="alert-circle" message={t("shifts.noShow.private")} />
			<Quote text={shift.reply} />
		</>
	);
}

export function WorkedPanel({ shift }) {
	const { t } = useTranslation();
	const { worked, clockIn, clockOut, earlyCounts } = shift;
	const early = earlyMinutesOf(shift);
	return (
		<Panel icon="time" title={t("shifts.worked.title")}>
			<LabelledValue strong label={formatClaim(worked)} value={formatMinutes(worked.minutes)} />
			{clockIn && (
				<LabelledValue minor label={t("shifts.worked.in")} value={formatClock(clockIn)} />
			)}
			{clockOut && (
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

export function HistoryPanel({ history }) {
	const { t } = useTranslation();
	return (
		<Panel icon="list" title={t("shifts.history")}>
			{history.map(describeEvent).map(({ what, detail, when }, index) => (
				<Stack key={index} gap="xxs">
					<Text variant="label">{what}</Text>
					{detail && <Text variant="caption">{detail}</Text>}
					<Text variant="caption" tone="secondary">
						{when}
					</Text>
				</Stack>
			))}
		</Panel>
	);
}
