import { addDays, shiftTiming } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatHours, formatMinutes, today } from "../../../utils/text/format";
import { ShiftFields } from "../../form";
import { Banner, Button, Fact, Stack } from "../../ui";

/**
 * Says whether today's shift is still ahead, has begun or has ended, because the hours alone can
 * mislead when a post is written at night.
 */
function Timing({ editor: { values, set, followHours, chooseDay } }) {
	const { t } = useTranslation();
	const [now] = useState(Date.now);
	const { minutesToStart, hasEnded, startNow } = shiftTiming(values, now);

	if (hasEnded) {
		const postpone = () => chooseDay(addDays(values.startDate, 1));
		return (
			<Banner
				hue="rose"
				icon="time"
				message={t("publishing.timing.ended", { hours: formatHours(values) })}
			>
				<Button kind="link" label={t("publishing.timing.tomorrow")} onPress={postpone} />
			</Banner>
		);
	}

	const ahead =
		minutesToStart > 0 && t("publishing.timing.ahead", { span: formatMinutes(minutesToStart) });
	if (!startNow) return <Fact icon="time-outline">{ahead || t("publishing.timing.now")}</Fact>;

	function beginNow() {
		set({ startTime: startNow });
		followHours();
	}
	return (
		<Banner icon="time" message={ahead || t("publishing.timing.begun", { end: values.endTime })}>
			<Button
				kind="link"
				label={t("publishing.timing.startNow", { time: startNow })}
				onPress={beginNow}
			/>
		</Banner>
	);
}

export default function HoursFields({ editor }) {
	const { form, values, followHours } = editor;
	const { period, startDate, startTime, endTime } = values;
	const hasHours = Boolean(startTime && endTime) && startTime !== endTime;

	return (
		<Stack gap="sm">
			<ShiftFields form={form} onPick={followHours} />
			{hasHours && period === "same_day" && startDate === today() && <Timing editor={editor} />}
		</Stack>
	);
}
