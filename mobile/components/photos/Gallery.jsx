import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { IconButton, Text, View } from "../ui";
import Photo from "./Photo";

/**
 * Shows a record's photos, which can be swiped or stepped through. If there are none, it shows a
 * placeholder with `icon`.
 */
export default function Gallery({ urls, icon }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const pager = useRef(null);
	const [width, setWidth] = useState(0);
	const [offset, setOffset] = useState(0);
	if (urls.length === 0) return <Photo icon={icon} style={[styles.frame, styles.placeholder]} />;

	const shown = width > 0 ? Math.round(offset / width) : 0;
	const turnTo = (index) => pager.current.scrollTo({ x: index * width });

	return (
		<View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
			<ScrollView
				ref={pager}
				horizontal
				pagingEnabled
				tabIndex={0}
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={100}
				onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
			>
				{urls.map((url, index) => (
					<Photo
						key={url}
						url={url}
						icon={icon}
						label={t("photos.numbered", { number: index + 1 })}
						style={[styles.photo, { width }]}
					/>
				))}
			</ScrollView>
			{urls.length > 1 && (
				<View style={[StyleSheet.absoluteFill, styles.controls]}>
					<IconButton
						filled
						icon="chevron-back"
						label={t("photos.previous")}
						disabled={shown === 0}
						onPress={() => turnTo(shown - 1)}
					/>
					<Text variant="tiny" style={styles.position}>
						{t("photos.position", { number: shown + 1, total: urls.length })}
					</Text>
					<IconButton
						filled
						icon="chevron-forward"
						label={t("photos.next")}
						disabled={shown >= urls.length - 1}
						onPress={() => turnTo(shown + 1)}
					/>
				</View>
			)}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	frame: { height: size.gallery, overflow: "hidden", borderRadius: radius.card },
	placeholder: { height: size.textArea },
	photo: { height: size.gallery },
	controls: {
		flexDirection: "row",
		alignItems: "flex-end",
		justifyContent: "space-between",
		padding: space.sm,
		pointerEvents: "box-none",
	},
	position: {
		overflow: "hidden",
		paddingHorizontal: space.sm,
		paddingVertical: space.xxs,
		borderRadius: radius.md,
		backgroundColor: colors.card,
	},
}));
