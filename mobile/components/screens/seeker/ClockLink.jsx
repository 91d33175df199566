import { useNow, useUpcomingShifts } from "../../../hooks/shifts/useShifts";
import { useClockCodeForm } from "../../../hooks/shifts/useWorkerActions";
import { useTranslation } from "../../../src/locales/useTranslation";
import { QueryScreen } from "../../shared";
import ShiftFacts from "../../shifts/ShiftFacts";
import WorkerActions from "../../shifts/WorkerActions";
import { CodeField } from "../../shifts/WorkerDialogs";
import { Button, EmptyState, Panel, Screen } from "../../ui";

function ClockIn({ shift, code, onDone }) {
	const { t } = useTranslation();
	const now = useNow();
	const form = useClockCodeForm(shift, onDone, code);
	const isWorking = shift.status === "working";
	const footer = !isWorking && (
		<Button
			grow
			icon="log-in"
			label={t("shifts.clockIn.action")}
			busy={form.pending}
			onPress={form.submit}
		/>
	);
	return (
		<Screen scroll title={t("shifts.clockIn.byCode")} footer={footer}>
			<Panel>
				<ShiftFacts shift={shift} now={now} />
			</Panel>
			{isWorking ? <WorkerActions shift={shift} now={now} /> : <CodeField form={form} />}
		</Screen>
	);
}

/**
 * A shop's QR code opens this screen. It shows the worker's next shift at that shop, with the
 * clock-in code filled in.
 */
export default function ClockLink({ navigation, route }) {
	const { t } = useTranslation();
	const { shopId, code } = route.params;
	const title = t("shifts.clockIn.byCode");
	const showShift = ({ id }) => navigation.replace("Shift", { id });
	return (
		<QueryScreen query={useUpcomingShifts()} title={title}>
			{(shifts) => {
				const shift = shifts.find((next) => next.shopId === shopId);
				if (shift) return <ClockIn key={code} shift={shift} code={code} onDone={showShift} />;
				return (
					<Screen scroll title={title}>
						<EmptyState icon="calendar-outline" title={t("shifts.empty.atShop")} />
					</Screen>
				);
			}}
		</QueryScreen>
	);
}
