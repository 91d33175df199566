import { groupDigits } from "@local-part-time-job/domain";
import { useRowsAtPin } from "../../hooks/map/usePins";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { QueryList } from "../shared";
import { EmptyState, IconButton, Text, View } from "../ui";

/**
 * Lists what is at one pin, over the bottom of the map. It is not a dialog, so that a row can open
 * another screen.
 */
export default function PinSheet({ source, pin, origin, knownRows, onClose, ...list }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [lat, lng, count] = pin;
	const query = useRowsAtPin(source, { lat, lng }, origin, knownRows);
	return (
		<View style={styles.sheet}>
			<View style={styles.header}>
				<Text role="heading" variant="heading" grow>
					{t("map.stack", { total: groupDigits(count) })}
				</Text>
				<IconButton icon="close" tone="secondary" label={t("common.close")} onPress={onClose} />
			</View>
			<QueryList
				query={query}
				empty={<EmptyState icon="location-outline" title={t("map.stackGone")} />}
				contentContainerStyle={styles.rows}
				{...list}
			/>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, shadows, size, space }) => ({
	sheet: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		maxHeight: "75%",
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.raised,
		boxShadow: shadows.card,
	},
	header: {
		flexDirection: "row",
		alignItems: "center",
		marginBottom: -space.sm,
		paddingLeft: space.lg,
		padding: space.xs,
	},
	rows: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
