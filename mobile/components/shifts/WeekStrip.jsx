import { addDays, WEEKDAYS, weekdayOf } from "@local-part-time-job/domain";
import { useRoster } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatDay, formatWeekday } from "../../utils/text/format";
import { Icon, Tappable, Text, View } from "../ui";

function Day({ day: { date, planned = 0, gaps = 0 }, isChosen, onChoose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Tappable
			role="radio"
			label={t("shifts.roster.day", { day: formatDay(date), planned, gaps })}
			aria-checked={isChosen}
			onPress={() => onChoose(date)}
			style={[styles.day, gaps > 0 && styles.short, isChosen && styles.chosen]}
		>
			<Text variant="tiny" tone="secondary">
				{formatWeekday(weekdayOf(date))}
			</Text>
			<Text variant="label">{Number(date.slice(8))}</Text>
			<View style={styles.count}>
				<Icon
					name={gaps > 0 ? "alert-circle" : "person"}
					size="xs"
					hue={gaps > 0 ? "rose" : "slate"}
				/>
				<Text variant="tiny" tone="secondary" hue={gaps > 0 ? "rose" : undefined}>
					{gaps || planned}
				</Text>
			</View>
		</Tappable>
	);
}

/** Shows seven days, each with its number of planned shifts or, in red, its number of gaps. */
export default function WeekStrip({ from, shopId, date, onChoose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const days =
		useRoster({ from, shopId }).data?.days ??
		WEEKDAYS.map((offset) => ({ date: addDays(from, offset) }));
	return (
		<View role="radiogroup" aria-label={t("shifts.field.date")} style={styles.week}>
			{days.map((day) => (
				<Day key={day.date} day={day} isChosen={day.date === date} onChoose={onChoose} />
			))}
		</View>
	);
}

const useStyles = makeStyles(({ colors, hues, radius, size, space }) => ({
	// Seven targets that are each a thumb wide need nearly the whole width of the smallest phone.
	week: { flexDirection: "row", marginHorizontal: -space.md },
	day: {
		flex: 1,
		alignItems: "center",
		gap: space.xxs,
		paddingVertical: space.sm,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: "transparent",
	},
	short: { backgroundColor: hues.rose.tint },
	chosen: { borderColor: colors.accent },
	count: { flexDirection: "row", alignItems: "center" },
}));
