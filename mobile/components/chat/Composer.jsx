import { MAX_MESSAGE_LENGTH, messageBody, textLength, tryCheck } from "@local-part-time-job/domain";
import { useRef } from "react";
import { useSendMessage } from "../../hooks/chat/useRoom";
import { useTranslation } from "../../src/locales/useTranslation";
import { saveDraft, useDraftStore } from "../../src/stores/useDraftStore";
import { makeStyles } from "../../src/styles/theming";
import { IconButton, Stack, Text } from "../ui";
import AttachMenu from "./AttachMenu";
import MessageInput from "./MessageInput";
import QuickReplies from "./QuickReplies";

const COUNTED_FROM = 0.9 * MAX_MESSAGE_LENGTH;

export default function Composer({ thread }) {
	const threadId = thread.id;
	const queue = useSendMessage(threadId);
	const { t, i18n } = useTranslation();
	const styles = useStyles();
	const input = useRef();
	const draftOf = ({ drafts }) => drafts[threadId] ?? "";
	const text = useDraftStore(draftOf);
	const length = textLength(text);
	const { error } = tryCheck(messageBody, text);
	const problem = length > 0 && error?.fields(i18n.language).body;

	// The text is read from the store and not from this render, so that the second half of a double
	// tap finds the box empty and sends nothing.
	function send() {
		const { value: body } = tryCheck(messageBody, draftOf(useDraftStore.getState()));
		if (!body) return;
		queue({ body });
		saveDraft(threadId, "");
		input.current.startAfresh();
	}

	return (
		<Stack grow gap="xs">
			{(problem || length >= COUNTED_FROM) && (
				<Text variant="tiny" tone={problem ? "error" : "secondary"}>
					{t("chat.length", { length, most: MAX_MESSAGE_LENGTH })} {problem}
				</Text>
			)}
			{text === "" && (
				<QuickReplies thread={thread} onPick={(reply) => saveDraft(threadId, reply)} />
			)}
			<Stack row gap="xs" align="flex-end">
				<AttachMenu thread={thread} />
				<MessageInput
					ref={input}
					label={t("chat.message")}
					placeholder={t("chat.placeholder")}
					value={text}
					invalid={Boolean(problem)}
					onChangeText={(typed) => saveDraft(threadId, typed)}
					onEnter={send}
					style={styles.input}
				/>
				<IconButton
					icon="arrow-up"
					tone="onAccent"
					label={t("chat.send")}
					disabled={Boolean(error)}
					onPress={send}
					style={styles.send}
				/>
			</Stack>
		</Stack>
	);
}

const useStyles = makeStyles(({ gradients, radius, size, space, type }) => ({
	input: {
		flex: 1,
		minWidth: 0,
		lineHeight: type.input.lineHeight,
		maxHeight: size.textArea,
		paddingHorizontal: space.lg,
		borderRadius: radius.sheet,
	},
	send: {
		width: size.control,
		height: size.control,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.full,
		backgroundColor: gradients.accent[0],
	},
}));
