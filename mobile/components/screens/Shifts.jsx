import { endOfMonth, monthOf } from "@local-part-time-job/domain";
import { useState } from "react";
import { useShifts } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { today } from "../../utils/text/format";
import { QueryList } from "../shared";
import MonthStepper from "../shared/MonthStepper";
import ShiftCard from "../shifts/ShiftCard";
import { EmptyState, Screen } from "../ui";

const VIEWS = ["gaps", "unsettled"];

/**
 * Lists the shifts of the `view` param ("gaps" or "unsettled"), or without it one month's shifts.
 * They are the user's own, or those of one hire if `hireId` is given.
 */
export default function Shifts({ route }) {
	const { t } = useTranslation();
	const { hireId } = route.params ?? {};
	const view = VIEWS.find((name) => name === route.params?.view);
	const [month, setMonth] = useState(() => monthOf(today()));
	const side = useUser()?.activeRole === "owner" ? "owner" : "worker";
	const dates = { from: `${month}-01`, to: endOfMonth(month) };
	const query = useShifts({
		...(hireId ? { hireId } : { as: side }),
		...(view ? { view } : { view: "standing", ...dates }),
	});
	return (
		<Screen
			title={view ? t(`shifts.view.${view}`) : t("shifts.byMonth")}
			top={view ? null : <MonthStepper month={month} onChange={setMonth} />}
		>
			<QueryList
				query={query}
				row={ShiftCard}
				empty={<EmptyState icon="calendar-outline" title={t(`shifts.empty.${view ?? "month"}`)} />}
			/>
		</Screen>
	);
}
