import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { IconButton, Text, View } from "../ui";
import Photo from "./Photo";

/** Beyond this, a stored photo has no more detail to show. */
const MOST_ZOOM = 4;

/**
 * Shows a private photo that has to be read closely, such as a document, with buttons to zoom in.
 */
export default function ZoomablePhoto({ url, label }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [frame, setFrame] = useState({ width: 0, height: 0 });
	const [zoom, setZoom] = useState(1);
	return (
		<View>
			<View style={styles.controls}>
				<IconButton
					icon="remove"
					label={t("photos.zoomOut")}
					disabled={zoom === 1}
					onPress={() => setZoom(zoom - 1)}
				/>
				<Text variant="caption" tone="secondary">{`${zoom * 100}%`}</Text>
				<IconButton
					icon="add"
					label={t("photos.zoomIn")}
					disabled={zoom === MOST_ZOOM}
					onPress={() => setZoom(zoom + 1)}
				/>
			</View>
			<View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
				<ScrollView nestedScrollEnabled tabIndex={0} style={StyleSheet.absoluteFill}>
					<ScrollView horizontal nestedScrollEnabled tabIndex={0}>
						<Photo
							isSecret
							fit="contain"
							url={url}
							label={label}
							style={{ width: frame.width * zoom, height: frame.height * zoom }}
						/>
					</ScrollView>
				</ScrollView>
			</View>
		</View>
	);
}

const useStyles = makeStyles(({ radius }) => ({
	controls: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
	// This is the shape of an A4 sheet.
	frame: { aspectRatio: 210 / 297, overflow: "hidden", borderRadius: radius.md },
}));
