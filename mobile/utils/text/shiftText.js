// These functions word a shift's facts.
import { daysBetween, formatKorean, isGap, koreanDate, stageOf } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatDate, formatDay, formatHours, today } from "./format";

export const STAGE_HUES = {
	planned: "slate",
	scheduled: "amber",
	confirmed: "green",
	late: "orange",
	working: "sky",
	done: "slate",
	unclocked: "amber",
	unfinished: "amber",
	proposed: "amber",
	disputed: "rose",
	cancelled: "slate",
	calledOff: "rose",
	no_show: "rose",
	excused: "slate",
	covered: "green",
	gap: "rose",
};

const NEAR_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

export const formatClock = (moment) => formatKorean(moment, "HH:mm");

/** Names yesterday, today and tomorrow, and formats any other day as "1월 6일 (수)". */
export function formatShiftDay(date) {
	const name = NEAR_DAYS[daysBetween(today(), date)];
	return name ? t(`shifts.day.${name}`) : formatDay(date);
}

export const formatShiftTime = (shift) => `${formatShiftDay(shift.date)} ${formatHours(shift)}`;

export const workerNameOf = ({ worker }) =>
	worker.deleted ? t("hires.deletedUser") : worker.displayName;

function shownStage(shift, now) {
	if (shift.proposal) return "proposed";
	if (shift.disputed) return "disputed";
	if (shift.cover?.isFilled) return "covered";
	if (shift.excused && !isGap(shift, now)) return "excused";
	// A worker is not asked to confirm until the evening before, so no answer is awaited yet.
	if (shift.status === "scheduled" && daysBetween(today(), shift.date) > 1) return "planned";
	return shift.cancelledBy === "worker" ? "calledOff" : stageOf(shift, now);
}

/**
 * Where a shift stands, as a badge's `{ label, hue }`. It `isPlanned` while it is days away and
 * nothing has happened to it.
 */
export function describeStage(shift, now) {
	const stage = shownStage(shift, now);
	const context = stage === "late" && shift.lateMinutes ? "told" : "";
	const label = t(`shifts.stage.${stage}`, { context, minutes: shift.lateMinutes });
	return { label, hue: STAGE_HUES[stage], isPlanned: stage === "planned" };
}

/** Hours with their break and deliveries, as a proposal or a finished shift has them. */
export const formatClaim = (hours) =>
	[
		formatHours(hours),
		t("shifts.breakOf", { minutes: hours.breakMinutes }),
		hours.deliveries > 0 && t("shifts.deliveriesOf", { deliveries: hours.deliveries }),
	]
		.filter(Boolean)
		.join(" · ");

const dated = (hours) => `${formatDate(hours.date)} ${formatHours(hours)}`;

/** One entry of a shift's history, as `{ what, detail, when }`. */
export function describeEvent({ kind, by, at, before, after, ...details }) {
	return {
		what: t(`shifts.event.${kind}`, { minutes: details.minutes }),
		detail: before
			? `${dated(before)} → ${dated(after)}`
			: details.startTime && formatClaim(details),
		when: `${t(`shifts.by.${by}`)} · ${formatDate(koreanDate(at))} ${formatClock(at)}`,
	};
}
