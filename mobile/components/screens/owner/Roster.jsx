import { addDays, daysBetween } from "@local-part-time-job/domain";
import { useState } from "react";
import { useShifts, useStaff } from "../../../hooks/shifts/useShifts";
import { useMyShops } from "../../../hooks/shops/useShops";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatDate, today } from "../../../utils/text/format";
import { ArrowStepper, QueryList } from "../../shared";
import DialogButton from "../../shifts/DialogButton";
import { AddDialog } from "../../shifts/OwnerDialogs";
import ShiftCard from "../../shifts/ShiftCard";
import ShopFilter from "../../shifts/ShopFilter";
import WeekStrip from "../../shifts/WeekStrip";
import { EmptyState, Screen } from "../../ui";

const WEEK = 7;

/** Shows the owner one week at a time, counted from today, with the chosen day's shifts beneath. */
export default function Roster() {
	const { t } = useTranslation();
	const [date, setDate] = useState(today);
	const [chosenShop, chooseShop] = useState(null);
	const shopId = chosenShop ?? undefined;
	const from = addDays(today(), Math.floor(daysBetween(today(), date) / WEEK) * WEEK);
	const shifts = useShifts({ as: "owner", view: "standing", from: date, to: date, shopId });
	const staff = useStaff(shopId).data ?? [];
	const header = (
		<>
			<ShopFilter shops={useMyShops().data} value={chosenShop} onChange={chooseShop} />
			<ArrowStepper
				title={t("common.range", {
					start: formatDate(from),
					end: formatDate(addDays(from, WEEK - 1)),
				})}
				backLabel={t("shifts.roster.back")}
				nextLabel={t("shifts.roster.next")}
				onStep={(step) => setDate(addDays(from, step * WEEK))}
			/>
			<WeekStrip {...{ from, shopId, date }} onChoose={setDate} />
		</>
	);
	const footer = staff.length > 0 && (
		<DialogButton
			grow
			icon="add"
			label={t("shifts.add.action")}
			dialog={(close) => <AddDialog hires={staff} date={date} onClose={close} />}
		/>
	);
	return (
		<Screen title={t("shifts.roster.title")} footer={footer}>
			<QueryList
				query={shifts}
				row={ShiftCard}
				header={header}
				empty={<EmptyState icon="calendar-outline" title={t("shifts.empty.day")} />}
			/>
		</Screen>
	);
}
