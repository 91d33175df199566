import { Image } from "expo-image";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useUnsentPhoto } from "../../hooks/chat/usePhotoSending";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Photo } from "../photos";
import { ReportDialog } from "../safety";
import { Button, Dialog, SharedWindow, Tappable } from "../ui";

/** How much of the screen's height an opened photo takes. */
const OPENED_SHARE = 0.6;

/** A photo in the outbox, drawn from the device's own file. */
export function UnsentPhoto({ photo }) {
	const source = useUnsentPhoto(photo);
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Image
			source={source}
			alt={t("chat.photo")}
			accessibilityLabel={t("chat.photo")}
			style={styles.small}
		/>
	);
}

function Opened({ url, reportId, onClose }) {
	const { t } = useTranslation();
	const height = useWindowDimensions().height * OPENED_SHARE;
	const [isReporting, setReporting] = useState(false);
	if (isReporting)
		return <ReportDialog target={{ type: "message", id: reportId }} onClose={onClose} />;
	return (
		<Dialog sheet title={t("chat.photo")} onClose={onClose}>
			<Photo url={url} label={t("chat.photo")} fit="contain" style={{ height }} />
			{reportId && (
				<Button
					kind="link"
					icon="flag-outline"
					label={t("chat.reportMessage")}
					onPress={() => setReporting(true)}
				/>
			)}
		</Dialog>
	);
}

/**
 * Shows a photo's thumbnail, which opens to full size when tapped. `reportId` is the message's id,
 * and is given only when the other person sent it, so that it can be reported.
 */
export default function MessagePhoto({ url, reportId }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Tappable label={t("chat.photo")} onPress={() => setOpen(true)}>
				<Photo url={url} style={styles.small} />
			</Tappable>
			{isOpen && (
				<SharedWindow>
					<Opened url={url} reportId={reportId} onClose={() => setOpen(false)} />
				</SharedWindow>
			)}
		</>
	);
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
	small: {
		width: size.photo,
		height: size.photo,
		borderRadius: radius.xl,
		backgroundColor: colors.raised,
	},
}));
