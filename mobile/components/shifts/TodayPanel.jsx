import { useNavigation } from "@react-navigation/native";
import { useNow, useToday } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatHours } from "../../utils/text/format";
import { describeStage, STAGE_HUES, workerNameOf } from "../../utils/text/shiftText";
import { Badge, Button, IconButton, Panel, Stack, Tappable, Text } from "../ui";
import { ownerActionFor } from "./OwnerActions";

function Heading({ total, shopId }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Stack row wrap gap="xs">
			<Stack grow>
				<Text role="heading" variant="heading">
					{t(total > 0 ? "shifts.today.title" : "shifts.today.none", { total })}
				</Text>
			</Stack>
			<Button
				kind="link"
				label={t("shifts.roster.title")}
				onPress={() => navigation.navigate("Roster")}
			/>
			{total > 0 && (
				<IconButton
					icon="qr-code-outline"
					label={t("shifts.code.title")}
					onPress={() => navigation.navigate("ClockCode", shopId && { shopId })}
				/>
			)}
		</Stack>
	);
}

/** Shows one of today's shifts, and beneath it the next action if it waits for the owner. */
function TodayRow({ shift, isFirst, showsShop }) {
	useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const now = useNow();
	const time = formatHours({ ...shift, ...shift.worked });
	// Hours that the worker has proposed are agreed on the shift's own screen, which shows them.
	const action = !shift.proposal && ownerActionFor(shift, now);
	return (
		<Stack gap="sm" style={!isFirst && styles.ruled}>
			<Tappable
				testID="shift"
				onPress={() => navigation.navigate("Shift", { id: shift.id })}
				style={styles.row}
			>
				<Stack gap="xxs" style={styles.who}>
					<Text variant="label">{workerNameOf(shift)}</Text>
					<Text variant="caption" tone="secondary">
						{showsShop ? `${time} · ${shift.terms.shopName}` : time}
					</Text>
				</Stack>
				<Badge {...describeStage(shift, now)} />
			</Tappable>
			{action}
		</Stack>
	);
}

/**
 * Shows today's shifts at all shops, at the top of the dashboard. It is not drawn for an owner who
 * has hired nobody.
 */
export default function TodayPanel() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: day } = useToday();
	if (!day?.hasStaff) return null;
	const counts = Object.entries(day.counts).filter(([, count]) => count > 0);
	const total = counts.reduce((sum, [, count]) => sum + count, 0);
	const isManyShops = day.items.some(({ shopId }) => shopId !== day.items[0].shopId);
	return (
		<Stack gap="xs">
			<Heading total={total} shopId={day.items[0]?.shopId} />
			{total > day.items.length && (
				<Stack row wrap gap="xs">
					{counts.map(([stage, count]) => (
						<Badge
							key={stage}
							hue={STAGE_HUES[stage]}
							label={`${t(`shifts.stage.${stage}`)} ${count}`}
						/>
					))}
				</Stack>
			)}
			{day.items.length > 0 && (
				<Panel gap="sm">
					{day.items.map((shift, index) => (
						<TodayRow key={shift.id} shift={shift} isFirst={index === 0} showsShop={isManyShops} />
					))}
					{total > day.items.length && (
						<Button
							kind="link"
							label={t("shifts.today.more", { people: total - day.items.length })}
							onPress={() => navigation.navigate("Roster")}
						/>
					)}
				</Panel>
			)}
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, size, space, type }) => ({
	// The rule shows whose button is whose.
	ruled: { paddingTop: space.sm, borderTopWidth: size.hairline, borderTopColor: colors.border },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
	// With large text on a narrow phone, the badge moves to a line of its own.
	who: { flexGrow: 1, flexShrink: 1, flexBasis: 7 * type.caption.fontSize },
}));
