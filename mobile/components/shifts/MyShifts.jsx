import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useNow, useShifts } from "../../hooks/shifts/useShifts";
import { useCalendarExport } from "../../hooks/shifts/useWorkerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { describeStage } from "../../utils/text/shiftText";
import { QueryList } from "../shared";
import { Button, Card, EmptyState, Panel, Row, Stack } from "../ui";
import ShiftCard from "./ShiftCard";
import ShiftFacts from "./ShiftFacts";
import WorkerActions, { isAhead } from "./WorkerActions";

function Links({ hasNext }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const calendar = useCalendarExport();
	const unsettled = useShifts({ as: "worker", view: "unsettled" }).data ?? [];
	return (
		<>
			{unsettled.length > 0 && (
				<Panel>
					<Row
						icon="create-outline"
						label={t("shifts.view.unsettled")}
						hint={t("shifts.unsettledHint")}
						onPress={() => navigation.navigate("Shifts", { view: "unsettled" })}
					/>
				</Panel>
			)}
			<Stack row wrap gap="xs" justify="space-between">
				<Button
					kind="link"
					icon="time-outline"
					label={t("shifts.byMonth")}
					onPress={() => navigation.navigate("Shifts")}
				/>
				{hasNext && (
					<Button
						kind="link"
						icon="calendar-outline"
						label={t("shifts.calendar")}
						busy={calendar.pending}
						onPress={calendar.run}
					/>
				)}
			</Stack>
		</>
	);
}

/** Shows the worker's next shift in full, followed by the other shifts from `query`. */
export default function MyShifts({ query }) {
	const { t } = useTranslation();
	const now = useNow();
	const next = query.data?.find((shift) => isAhead(shift, now));
	const others = useMemo(() => query.data?.filter((shift) => shift !== next), [query.data, next]);
	const header = (
		<>
			{next && (
				<Card key={next.id} testID="next shift" hue={describeStage(next, now).hue}>
					<Stack>
						<ShiftFacts shift={next} now={now} />
						<WorkerActions shift={next} now={now} />
					</Stack>
				</Card>
			)}
			<Links hasNext={Boolean(next)} />
		</>
	);
	const empty = next ? null : (
		<EmptyState
			icon="calendar-outline"
			title={t("shifts.empty.mine")}
			hint={t("shifts.empty.mineHint")}
		/>
	);
	return (
		<QueryList query={{ ...query, data: others }} row={ShiftCard} header={header} empty={empty} />
	);
}
