import { addDays, shiftTiming } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatHours, today } from "../../../utils/format";
import { DateTimeField } from "../../form";
import { Banner, Button, Fact, Stack } from "../../ui";

/** Says how today's shift stands against the clock, since its hours alone can mislead at night. */
function Timing({ editor: { values, set, followHours } }) {
	const { t } = useTranslation();
	const [now] = useState(Date.now);
	const { minutesToStart, hasEnded, startNow } = shiftTiming(values, now);

	if (hasEnded) {
		// A same-day post can be only for today, so tomorrow's one day is a short post.
		const tomorrow = addDays(values.startDate, 1);
		const postpone = () => set({ period: "short", startDate: tomorrow, endDate: tomorrow });
		return (
			<Banner
				hue="rose"
				icon="time"
				message={t("posts.timing.ended", { hours: formatHours(values) })}
			>
				<Button kind="link" label={t("posts.timing.tomorrow")} onPress={postpone} />
			</Banner>
		);
	}

	const [hours, minutes] = [Math.floor(minutesToStart / 60), minutesToStart % 60];
	const span = [
		hours > 0 && t("posts.timing.hours", { hours }),
		minutes > 0 && t("posts.timing.minutes", { minutes }),
	];
	const message =
		minutesToStart > 0
			? t("posts.timing.ahead", { span: span.filter(Boolean).join(" ") })
			: t("posts.timing.begun", { end: values.endTime });
	if (!startNow) return <Fact icon="time-outline">{message}</Fact>;

	function beginNow() {
		set({ startTime: startNow });
		followHours();
	}
	return (
		<Banner icon="time" message={message}>
			<Button
				kind="link"
				label={t("posts.timing.startNow", { time: startNow })}
				onPress={beginNow}
			/>
		</Banner>
	);
}

export default function HoursFields({ editor }) {
	const { t } = useTranslation();
	const { form, values, followHours } = editor;
	const { period, startDate, startTime, endTime } = values;
	const time = { form, mode: "time", grow: true, onPick: followHours };
	const hasHours = Boolean(startTime && endTime) && startTime !== endTime;

	return (
		<Stack gap="sm">
			<Stack row align="flex-start">
				<DateTimeField {...time} name="startTime" label={t("jobs.field.startTime")} />
				<DateTimeField
					{...time}
					name="endTime"
					label={t("jobs.field.endTime")}
					hint={hasHours && endTime < startTime ? t("posts.editor.nextDay") : undefined}
				/>
			</Stack>
			{hasHours && period === "same_day" && startDate === today() && <Timing editor={editor} />}
		</Stack>
	);
}
