import { useTranslation } from "../../src/locales/useTranslation";
import { setPostFilters } from "../../src/stores/usePostFilterStore";
import { makeStyles } from "../../src/styles/theming";
import { filtersInForce } from "../../utils/text/filterText";
import { Chip, View } from "../ui";

/** Shows the filters in force above Home's list as removable chips, followed by `children`. */
export default function ActiveFilters({ filters, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.chips}>
			{filtersInForce(filters).map(({ label, undo }) => (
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
			{children}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, marginBottom: -space.sm },
}));
