import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/shifts/useShifts";
import { STAGE_HUES } from "../../utils/text/shiftText";
import { Badge, Button, IconButton, Panel, Row, Stack, Text } from "../ui";
import ShiftCard from "./ShiftCard";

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
	const waiting = [
		["gaps", "megaphone-outline", day.laterGaps],
		["unsettled", "create-outline", day.unsettled],
	].filter(([, , count]) => count > 0);
	return (
		<Stack gap="sm">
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
			{day.items.map((shift) => (
				<ShiftCard key={shift.id} item={shift} />
			))}
			{waiting.length > 0 && (
				<Panel>
					{waiting.map(([view, icon, count]) => (
						<Row
							key={view}
							icon={icon}
							label={t(`shifts.waiting.${view}`, { count })}
							onPress={() => navigation.navigate("Shifts", { view })}
						/>
					))}
				</Panel>
			)}
		</Stack>
	);
}
