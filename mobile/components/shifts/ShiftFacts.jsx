import { isUpcoming, payOfShift, termsAsPaid } from "@local-part-time-job/domain";
import { useHire, useSide } from "../../hooks/hires/useHires";
import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatHours, formatWon } from "../../utils/text/format";
import { formatWage } from "../../utils/text/postText";
import { describeStage, formatClock, formatShiftDay } from "../../utils/text/shiftText";
import CallButton from "../people/CallButton";
import ChatButton from "../people/ChatButton";
import Quote from "../people/Quote";
import { Badge, Fact, Stack, Text } from "../ui";

/** Shows the buttons for calling and chatting with the other person on a shift. */
function Contact({ shift }) {
	const hire = useHire(shift.hireId).data;
	const isOwner = useSide(shift) === "owner";
	const other = isOwner ? hire?.worker : hire?.owner;
	if (!other || other.deleted) return null;
	return (
		<Stack row gap="sm">
			<CallButton phone={other.phone} />
			{hire.chat && <ChatButton compact {...hire.chat} />}
		</Stack>
	);
}

/** Shows a shift's time, shop and pay. Before it starts, the worker also sees how to get there. */
export default function ShiftFacts({ shift, now }) {
	const { t } = useTranslation();
	const { terms, status } = shift;
	const isWorker = useSide(shift) === "worker";
	const { rates } = useConfig();
	const pay = payOfShift(shift, rates);
	const isToCome = isWorker && status !== "working" && isUpcoming(shift, now);
	return (
		<Stack gap="sm">
			<Stack row wrap gap="sm" justify="space-between">
				<Text variant="label" tone="secondary">
					{formatShiftDay(shift.date)}
				</Text>
				<Badge {...describeStage(shift, now)} />
			</Stack>
			<Text variant="display">{formatHours(shift)}</Text>
			<Stack row>
				<Stack grow gap="xxs">
					<Text variant="heading" numberOfLines={3}>
						{terms.shopName}
					</Text>
					{!isWorker && (
						<Text variant="caption" tone="secondary">
							{terms.title}
						</Text>
					)}
				</Stack>
				<Contact shift={shift} />
			</Stack>
			{pay !== null && (
				<Fact strong icon="cash-outline">
					{t("shifts.pay", {
						pay: formatWon(pay),
						wage: formatWage(termsAsPaid(terms, shift.date, rates)),
					})}
				</Fact>
			)}
			{status === "working" && (
				<Fact icon="time-outline">{t("shifts.since", { time: formatClock(shift.clockIn) })}</Fact>
			)}
			{isToCome && <Fact icon="location-outline">{terms.addressText}</Fact>}
			{isToCome && shift.directions ? <Fact icon="walk-outline">{shift.directions}</Fact> : null}
			{isToCome && <Quote text={shift.reportNote} />}
		</Stack>
	);
}
