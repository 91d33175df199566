import { addDays, shiftTiming } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatHours, today } from "../../../utils/text/format";
import { ShiftFields } from "../../form";
import { Banner, Button, Fact, Stack } from "../../ui";

function formatWait(t, total) {
	const [hours, minutes] = [Math.floor(total / 60), total % 60];
	const parts = [
		hours > 0 && t("publishing.timing.hours", { hours }),
		minutes > 0 && t("publishing.timing.minutes", { minutes }),
	];
	return parts.filter(Boolean).join(" ");
}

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
		minutesToStart > 0 && t("publishing.timing.ahead", { span: formatWait(t, minutesToStart) });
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
