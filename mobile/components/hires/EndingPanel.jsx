import { useState } from "react";
import { useHireCancelling, useHireFieldForm, useSide } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDay } from "../../utils/text/format";
import { FormDialog } from "../form";
import { Panel, Row } from "../ui";
import { LastDayField } from "./HireFields";

function EndDialog({ hire, onClose }) {
	const { t } = useTranslation();
	const form = useHireFieldForm(hire, "lastDay", onClose);
	return (
		<FormDialog form={form} title={t("hires.end.action")} onClose={onClose}>
			<LastDayField form={form} hint={t("hires.end.hint")} />
		</FormDialog>
	);
}

/** Offers the two ways to end a hire: setting a last day, or cancelling before the work begins. */
export default function EndingPanel({ hire }) {
	const { t } = useTranslation();
	const [isEnding, setEnding] = useState(false);
	const side = useSide(hire);
	const cancelling = useHireCancelling(hire);
	// After a hire has ended, the owner keeps this panel in order to correct the last day.
	if (hire.status === "cancelled" || (hire.status === "ended" && side === "worker")) return null;
	return (
		<Panel>
			<Row
				icon="flag-outline"
				label={t("hires.end.action")}
				hint={hire.lastDay ? formatDay(hire.lastDay) : t("hires.end.none")}
				onPress={() => setEnding(true)}
			/>
			{hire.canCancel && (
				<Row
					icon="close-circle-outline"
					tone="error"
					label={t(`hires.cancel.${side}.action`)}
					disabled={cancelling.pending}
					onPress={cancelling.run}
				/>
			)}
			{isEnding && <EndDialog hire={hire} onClose={() => setEnding(false)} />}
		</Panel>
	);
}
