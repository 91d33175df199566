import { answersTo, isStanding } from "@local-part-time-job/domain";
import { useState } from "react";
import { useAppointmentAnswer } from "../../hooks/chat/useAppointments";
import { useTranslation } from "../../src/locales/useTranslation";
import { appointmentWords } from "../../utils/text/chatText";
import { Badge, Button, Card, Fact, Stack, Text } from "../ui";

const HUES = {
	proposed: "amber",
	accepted: "green",
	declined: "rose",
	cancelled: "slate",
	past: "slate",
};

const ANSWERS = {
	accepted: { label: "accept", kind: "primary" },
	declined: { label: "decline", kind: "quiet" },
	cancelled: { label: "cancel", kind: "quiet" },
};

function stageOf(appointment, now) {
	const wasStanding = isStanding(appointment, 0);
	return wasStanding && !isStanding(appointment, now) ? "past" : appointment.status;
}

function Answer({ appointment, status }) {
	const { t } = useTranslation();
	const answer = useAppointmentAnswer(appointment, status);
	const { label, kind } = ANSWERS[status];
	return (
		<Button
			grow
			kind={kind}
			label={t(`chat.appointment.${label}`)}
			busy={answer.pending}
			onPress={answer.run}
		/>
	);
}

/** Shows a thread's latest appointment, with the answers that this user can give to it. */
export default function AppointmentCard({ thread, onChange }) {
	const { t } = useTranslation();
	const { appointment } = thread;
	const [now] = useState(Date.now);
	const stage = stageOf(appointment, now);
	const answers = thread.readOnlyReason ? [] : answersTo(appointment, thread.isHost, now);
	const { kind, when } = appointmentWords(appointment);

	const actions = answers.length > 0 && (
		<>
			<Button grow kind="quiet" label={t("chat.appointment.change")} onPress={onChange} />
			{[...answers].reverse().map((status) => (
				<Answer key={status} appointment={appointment} status={status} />
			))}
		</>
	);
	return (
		<Card hue={HUES[stage]} actions={actions}>
			<Stack row wrap gap="xs" justify="space-between">
				<Text variant="label">{kind}</Text>
				<Badge hue={HUES[stage]} label={t(`chat.appointment.status.${stage}`)} />
			</Stack>
			<Text variant="heading" tone={answers.length > 0 ? "accent" : "secondary"}>
				{when}
			</Text>
			{appointment.place ? <Fact icon="location-outline">{appointment.place}</Fact> : null}
		</Card>
	);
}
