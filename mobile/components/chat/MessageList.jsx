import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, View } from "react-native";
import { useHasLasted } from "../../hooks/shared/useHasLasted";
import { useRoom } from "../../hooks/chat/useRoom";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Banner, Button, Text } from "../ui";
import MessageLine from "./MessageLine";

/** A socket takes a moment to connect, which is not worth a banner. */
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
	const list = useRef();
	const isCutOff = useHasLasted(!room.isConnected, GRACE_MS);

	// Her own new message brings her back to the end; the other's does not move what she is reading.
	const [newest] = room.lines;
	const justWritten = newest?.state === "sending" && newest.key;
	useEffect(() => {
		if (justWritten) list.current.scrollToOffset({ offset: 0 });
	}, [justWritten]);

	const { retry, discard } = room;
	const renderLine = useCallback(
		({ item: { key, ...line } }) => (
			<MessageLine {...line} clientId={key} onRetry={retry} onDiscard={discard} />
		),
		[retry, discard],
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
				initialNumToRender={12}
				windowSize={5}
				onEndReached={room.loadOlder}
				onEndReachedThreshold={0.5}
				keyboardShouldPersistTaps="handled"
				ListFooterComponent={<AboveOldest room={room} />}
				ListFooterComponentStyle={styles.above}
				contentContainerStyle={styles.content}
			/>
		</>
	);
}

const useStyles = makeStyles(({ space }) => ({
	notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
	content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	above: { paddingVertical: space.sm },
}));
