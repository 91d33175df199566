import { isUpcoming } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useNow, useShifts } from "../../hooks/shifts/useShifts";
import { useCalendarExport } from "../../hooks/shifts/useWorkerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { describeStage } from "../../utils/text/shiftText";
import ToSign from "../papers/ToSign";
import { QueryList } from "../shared";
import { Button, Card, EmptyState, Panel, Row, Stack } from "../ui";
import ShiftCard from "./ShiftCard";
import ShiftFacts from "./ShiftFacts";
import WorkerActions from "./WorkerActions";

/** Links to the shifts whose hours are not settled, if there are any. */
function Unsettled() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (!useShifts({ as: "worker", view: "unsettled" }).data?.length) return null;
	return (
		<Panel>
			<Row
				icon="create-outline"
				label={t("shifts.view.unsettled")}
				hint={t("shifts.unsettledHint")}
				onPress={() => navigation.navigate("Shifts", { view: "unsettled" })}
			/>
		</Panel>
	);
}

function MonthsButton() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Button
			kind="link"
			icon="time-outline"
			label={t("shifts.byMonth")}
			onPress={() => navigation.navigate("Shifts")}
		/>
	);
}

function CalendarButton() {
	const { t } = useTranslation();
	const { pending, run } = useCalendarExport();
	return (
		<Button
			kind="link"
			icon="calendar-outline"
			label={t("shifts.calendar")}
			busy={pending}
			onPress={run}
		/>
	);
}

/** Shows the worker's next shift in full, followed by the other shifts from `query`. */
export default function MyShifts({ query }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const now = useNow();
	const next = query.data?.find((shift) => isUpcoming(shift, now));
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
			<ToSign />
			<Unsettled />
			{query.data?.length > 0 && (
				<Stack row wrap gap="xs" justify="space-between">
					<MonthsButton />
					{next && <CalendarButton />}
				</Stack>
			)}
		</>
	);
	const empty = next ? null : (
		<EmptyState
			icon="calendar-outline"
			title={t("shifts.empty.mine")}
			hint={t("shifts.empty.mineHint")}
		>
			<Button label={t("people.mine.findPosts")} onPress={() => navigation.navigate("Home")} />
			<MonthsButton />
		</EmptyState>
	);
	return (
		<QueryList query={{ ...query, data: others }} row={ShiftCard} header={header} empty={empty} />
	);
}
