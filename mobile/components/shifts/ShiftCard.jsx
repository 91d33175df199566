import { describeSpan } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useSide } from "../../hooks/hires/useHires";
import { useNow } from "../../hooks/shifts/useShifts";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatHours } from "../../utils/text/format";
import {
	describeStage,
	formatClaim,
	formatShiftDay,
	formatShiftTime,
	workerNameOf,
} from "../../utils/text/shiftText";
import { Badge, Card, Fact, Stack, Text } from "../ui";
import { ownerActionFor } from "./OwnerActions";
import { workerFollowUpFor } from "./WorkerActions";

/** Shows one shift in a list, with a button if the shift is waiting for this user to act. */
function ShiftCard({ item: shift }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const now = useNow();
	const isOwner = useSide(shift) === "owner";
	const stage = describeStage(shift, now);
	const hours = { ...shift, ...shift.worked };
	const { proposal, terms } = shift;
	return (
		<Card
			testID="shift"
			hue={stage.hue}
			onPress={() => navigation.navigate("Shift", { id: shift.id })}
			actions={(isOwner ? ownerActionFor : workerFollowUpFor)(shift, now)}
		>
			<Stack row wrap gap="sm" justify="space-between">
				<Text variant="heading">{isOwner ? workerNameOf(shift) : formatShiftDay(hours.date)}</Text>
				{!stage.isPlanned && <Badge {...stage} />}
			</Stack>
			<Text variant="caption" tone="secondary" numberOfLines={2}>
				{isOwner ? formatShiftTime(hours) : formatHours(hours)} · {terms.shopName}
			</Text>
			{proposal && (
				<Fact strong icon="create-outline">
					{t("shifts.propose.asked", {
						hours: formatClaim({ ...proposal, ...describeSpan(proposal) }),
					})}
				</Fact>
			)}
		</Card>
	);
}

export default memo(ShiftCard);
