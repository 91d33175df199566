import { memo, useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { makeStyles } from "../../src/styles/theming";
import { previewOf } from "../../utils/text/chatText";
import { formatDay } from "../../utils/text/format";
import ScamCaution from "../moderation/ScamCaution";
import { ReportDialog } from "../safety";
import { Button, IconButton, Stack, Tappable, Text, View } from "../ui";
import AppointmentCard from "./AppointmentCard";
import MessageLinks from "./MessageLinks";
import MessagePhoto, { UnsentPhoto } from "./MessagePhoto";

export function MissingMessages({ count }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Text variant="caption" tone="secondary" center style={styles.gap}>
			{t("chat.missing", { missing: count })}
		</Text>
	);
}

/** Draws a message that was taken down, or an earlier step of an appointment, as a short note. */
function Note({ isMine, ...message }) {
	useTranslation();
	const styles = useStyles();
	return (
		<Text variant="caption" tone="secondary" style={[styles.note, isMine && styles.atEnd]}>
			{previewOf(message)}
		</Text>
	);
}

function Sent({ body, state }) {
	const styles = useStyles();
	const isWaiting = state === "sending";
	return (
		<View style={[styles.bubble, styles.mine, isWaiting && styles.waiting]}>
			<Text selectable tone={isWaiting ? "text" : "onAccent"}>
				{body}
			</Text>
		</View>
	);
}

function Failed({ body, photo, clientId, onRetry, onDiscard }) {
	const { t } = useTranslation();
	const styles = useStyles();
	async function discard() {
		const question = {
			title: t("chat.discard.title"),
			confirmLabel: t("common.delete"),
			destructive: true,
		};
		if (await confirm(question)) onDiscard(clientId);
	}
	return (
		<Stack row gap="xs" justify="flex-end">
			<IconButton
				icon="trash-outline"
				tone="secondary"
				label={t("chat.discard.label")}
				onPress={discard}
			/>
			<Tappable onPress={onRetry} style={[styles.bubble, styles.mine, styles.failed]}>
				{photo ? <UnsentPhoto photo={photo} /> : <Text>{body}</Text>}
				<Text variant="tiny" hue="rose">
					{t("chat.tapToRetry")}
				</Text>
			</Tappable>
		</Stack>
	);
}

/** Draws a message from the other person. Tapping it reveals a button for reporting it. */
function Received({ id, body }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [step, setStep] = useState(null);
	return (
		<>
			<Tappable
				aria-expanded={step !== null}
				onPress={() => setStep(step ? null : "offered")}
				style={[styles.bubble, styles.theirs]}
			>
				<Text selectable>{body}</Text>
			</Tappable>
			{step && (
				<Stack row>
					<Button
						kind="link"
						icon="flag-outline"
						label={t("chat.reportMessage")}
						onPress={() => setStep("reporting")}
					/>
				</Stack>
			)}
			{step === "reporting" && (
				<ReportDialog target={{ type: "message", id }} onClose={() => setStep(null)} />
			)}
		</>
	);
}

/**
 * `cardOf` is the thread, and is passed only to the line that holds the latest appointment. That
 * line draws the appointment's full card.
 */
function Content({ cardOf, onChangeCard, ...line }) {
	const styles = useStyles();
	const { isMine, body, photo, photoUrl } = line;
	if (line.state === "failed") return <Failed {...line} />;
	if (cardOf)
		return (
			<View style={[styles.card, isMine && styles.atEnd]}>
				<AppointmentCard thread={cardOf} onChange={onChangeCard} />
			</View>
		);
	if (line.removed || line.appointment) return <Note {...line} />;
	const Bubble = isMine ? Sent : Received;
	return (
		<Stack gap="xxs" align={isMine ? "flex-end" : "flex-start"}>
			{photo && <UnsentPhoto photo={photo} />}
			{photoUrl && <MessagePhoto url={photoUrl} reportId={isMine ? undefined : line.id} />}
			{body ? <Bubble {...line} /> : null}
			{body ? <MessageLinks body={body} /> : null}
		</Stack>
	);
}

function MessageLine({ newDate, missingBefore, stamped, time, ...line }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { state, isMine } = line;
	return (
		<View testID="message" style={styles.line}>
			{missingBefore > 0 && <MissingMessages count={missingBefore} />}
			{newDate && (
				<Text variant="tiny" tone="secondary" style={styles.date}>
					{formatDay(newDate)}
				</Text>
			)}
			<Content {...line} />
			{!isMine && <ScamCaution text={line.body} />}
			{stamped && state !== "failed" && (
				<Stack row gap="xs" justify={isMine ? "flex-end" : "flex-start"} style={styles.stamp}>
					{isMine && (
						<Text variant="tiny" tone={state === "read" ? "accent" : "muted"}>
							{t(`chat.state.${state}`)}
						</Text>
					)}
					{time && (
						<Text variant="tiny" tone="muted">
							{time}
						</Text>
					)}
				</Stack>
			)}
		</View>
	);
}

export default memo(MessageLine);

const useStyles = makeStyles(({ colors, gradients, hues, radius, size, space }) => ({
	line: { gap: space.xxs, paddingTop: space.xs },
	date: {
		alignSelf: "center",
		marginVertical: space.sm,
		paddingHorizontal: space.md,
		paddingVertical: space.xs,
		borderRadius: radius.full,
		backgroundColor: colors.raised,
	},
	gap: {
		marginVertical: space.sm,
		padding: space.sm,
		borderRadius: radius.md,
		borderWidth: size.hairline,
		borderStyle: "dashed",
		borderColor: colors.outline,
	},
	note: {
		alignSelf: "flex-start",
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.xl,
		borderWidth: size.hairline,
		borderColor: colors.border,
	},
	card: { width: "90%", maxWidth: size.dialog },
	atEnd: { alignSelf: "flex-end" },
	bubble: {
		maxWidth: "80%",
		minHeight: size.touch,
		justifyContent: "center",
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.xl,
		borderWidth: size.hairline,
	},
	theirs: {
		alignSelf: "flex-start",
		borderBottomLeftRadius: radius.sm,
		borderColor: colors.border,
		backgroundColor: colors.raised,
	},
	mine: {
		alignSelf: "flex-end",
		borderBottomRightRadius: radius.sm,
		borderColor: gradients.accent[0],
		backgroundColor: gradients.accent[0],
	},
	waiting: { borderColor: hues.amber.rim, backgroundColor: hues.amber.tint },
	failed: { borderColor: hues.rose.rim, backgroundColor: hues.rose.tint },
	stamp: { paddingHorizontal: space.xs, paddingBottom: space.xs },
}));
