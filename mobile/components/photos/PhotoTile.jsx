import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Icon, Tappable, Text, View } from "../ui";
import Photo from "./Photo";

/** One photo of a PhotosField. */
export default function PhotoTile({ url, number, isCover, onMakeCover, onRemove }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const label = t("photos.numbered", { number });
	const photo = <Photo url={url} label={label} style={styles.photo} />;
	return (
		<View>
			{onMakeCover ? (
				<Tappable label={t("photos.makeCover", { number })} onPress={onMakeCover}>
					{photo}
				</Tappable>
			) : (
				photo
			)}
			{isCover && (
				<Text variant="tiny" tone="onAccent" style={styles.cover}>
					{t("photos.cover")}
				</Text>
			)}
			<Tappable label={t("common.remove", { label })} onPress={onRemove} style={styles.remove}>
				<View style={styles.cross}>
					<Icon name="close" tone="text" />
				</View>
			</Tappable>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	photo: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.lg },
	cover: {
		position: "absolute",
		left: space.xs,
		bottom: space.xs,
		overflow: "hidden",
		paddingHorizontal: space.sm,
		paddingVertical: space.xxs,
		borderRadius: radius.md,
		backgroundColor: colors.accent,
	},
	remove: { position: "absolute", top: 0, right: 0, alignItems: "flex-end", padding: space.xs },
	cross: {
		width: size.step,
		height: size.step,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.full,
		backgroundColor: colors.card,
	},
}));
