import { useCallback, useEffect, useRef, useState } from "react";
import { ActivityIndicator, FlatList } from "react-native";
import { useHasLasted } from "../../hooks/shared/useHasLasted";
import { useRoom } from "../../hooks/chat/useRoom";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Banner, Button, ListCell, Text, View } from "../ui";
import AppointmentDialog from "./AppointmentDialog";
import MessageLine, { MissingMessages } from "./MessageLine";

/** The socket always takes a moment to connect, so the offline banner waits this long. */
const GRACE_MS = 1500;

function AboveOldest({ room }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	if (room.isLoadingOlder || (!room.isLoaded && room.isConnected))
		return <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />;
	if (room.isLoaded && !room.hasOlder)
		return <Banner hue="slate" icon="shield-checkmark-outline" message={t("chat.start")} />;
	if (room.isConnected)
		return <Button kind="link" label={t("chat.older")} onPress={room.loadOlder} />;
	return (
		<Text variant="caption" tone="secondary" center>
			{t("chat.notOnDevice")}
		</Text>
	);
}

export default function MessageList({ thread }) {
	const room = useRoom(thread);
	const { t } = useTranslation();
	const styles = useStyles();
	const { size } = useTheme();
	const list = useRef();
	const isCutOff = useHasLasted(!room.isConnected, GRACE_MS);

	// Sending a message scrolls the list back to the newest line.
	const [newest] = room.lines;
	const justWritten = newest?.state === "sending" && newest.key;
	useEffect(() => {
		if (justWritten) list.current.scrollToOffset({ offset: 0 });
	}, [justWritten]);

	function showUnseen() {
		room.setAtEnd(true);
		list.current.scrollToOffset({ offset: 0, animated: false });
	}

	const { retry, discard } = room;
	// The sheet's state lives here and not in the card, because the card moves to a new line when the
	// other person answers, which would close the sheet.
	const [isChanging, setChanging] = useState(false);
	const changeCard = useCallback(() => setChanging(true), []);
	const cardSeq = thread.appointment?.seq;
	const renderLine = useCallback(
		({ item: { key, ...line } }) => (
			<MessageLine
				{...line}
				cardOf={line.appointment && line.seq === cardSeq ? thread : undefined}
				onChangeCard={changeCard}
				clientId={key}
				onRetry={retry}
				onDiscard={discard}
			/>
		),
		[retry, discard, cardSeq, thread, changeCard],
	);

	return (
		<>
			{isCutOff && (
				<View style={styles.notice}>
					<Banner icon="cloud-offline-outline" message={t("chat.waiting")} />
				</View>
			)}
			<FlatList
				ref={list}
				inverted
				testID="messages"
				tabIndex={0}
				data={room.lines}
				renderItem={renderLine}
				strictMode
				CellRendererComponent={ListCell}
				initialNumToRender={12}
				windowSize={5}
				onEndReached={room.loadOlder}
				onEndReachedThreshold={0.5}
				scrollEventThrottle={100}
				onScroll={({ nativeEvent }) => room.setAtEnd(nativeEvent.contentOffset.y < size.touch)}
				ListHeaderComponent={
					!room.isConnected && room.missingAtEnd > 0 ? (
						<MissingMessages count={room.missingAtEnd} />
					) : null
				}
				keyboardShouldPersistTaps="handled"
				ListFooterComponent={<AboveOldest room={room} />}
				ListFooterComponentStyle={styles.above}
				contentContainerStyle={styles.content}
			/>
			{isChanging && <AppointmentDialog thread={thread} onClose={() => setChanging(false)} />}
			{room.unseen > 0 && (
				<View aria-live="polite" style={styles.unseen}>
					<Button
						icon="arrow-down"
						label={t("chat.unseen", { unseen: room.unseen })}
						onPress={showUnseen}
					/>
				</View>
			)}
		</>
	);
}

const useStyles = makeStyles(({ space }) => ({
	notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
	content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	unseen: { position: "absolute", bottom: space.md, alignSelf: "center" },
	above: { paddingVertical: space.sm },
}));
