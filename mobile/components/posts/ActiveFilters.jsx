import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { setPostFilters } from "../../src/stores/usePostFilterStore";
import { makeStyles } from "../../src/styles/theming";
import { formatWeekdays, formatWon } from "../../utils/text/format";
import { Chip } from "../ui";

/** Each filter that may be out of sight, as its `label` and the change that `undo`es it. */
function filtersInForce(filters, t) {
	const each = (name, prefix) =>
		filters[name].map((id) => ({
			label: t(`${prefix}.${id}`),
			undo: { [name]: filters[name].filter((other) => other !== id) },
		}));
	const { weekdays, minWage, beginnersWelcome } = filters;
	return [
		...each("category", "trade.category"),
		...each("specialty", "trade.specialty"),
		weekdays.length > 0 && { label: formatWeekdays(weekdays), undo: { weekdays: [] } },
		...each("timeOfDay", "posts.dayPart"),
		minWage && {
			label: t("posts.filter.wageFrom", { wage: formatWon(minWage) }),
			undo: { minWage: null },
		},
		beginnersWelcome && {
			label: t("posts.field.beginnersWelcome"),
			undo: { beginnersWelcome: null },
		},
	].filter(Boolean);
}

/** The head of Home's list: what it is narrowed by, each removable. */
export default function ActiveFilters({ filters }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.chips}>
			{filtersInForce(filters, t).map(({ label, undo }) => (
				<Chip
					key={label}
					chosen
					role="button"
					label={label}
					name={t("common.remove", { label })}
					endIcon="close"
					onPress={() => setPostFilters(undo)}
				/>
			))}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, marginBottom: -space.sm },
}));
