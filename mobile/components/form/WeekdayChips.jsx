import { makeStyles, useTheme } from "../../src/styles/theming";
import { formatWeekday, WEEK_ORDER } from "../../utils/text/format";
import { toggled } from "../../utils/toggled";
import { Chip, View } from "../ui";

const WORKING_DAYS = 5;
const RUNS = [WEEK_ORDER.slice(0, WORKING_DAYS), WEEK_ORDER.slice(WORKING_DAYS)];

/**
 * Lets the user choose any of `days`. They share one row, unless the screen is too narrow for seven
 * touch targets, in which case the weekend moves to a second row.
 */
export default function WeekdayChips({ label, days = WEEK_ORDER, value, onChange }) {
	const { size } = useTheme();
	const styles = useStyles();
	const runs = RUNS.map((run) => run.filter((day) => days.includes(day)));
	const shareOf = ({ length }) => ({
		flexGrow: length,
		flexBasis: length * size.touch,
		maxWidth: `${(100 * length) / WORKING_DAYS}%`,
	});

	return (
		<View role="group" aria-label={label} style={styles.week}>
			{runs.map((run, index) => (
				<View key={index} style={[styles.run, shareOf(run)]}>
					{run.map((day) => (
						<Chip
							key={day}
							even
							label={formatWeekday(day)}
							chosen={value.includes(day)}
							onPress={() => onChange(toggled(value, day))}
						/>
					))}
				</View>
			))}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	week: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.xxs },
	run: { flexDirection: "row" },
}));
