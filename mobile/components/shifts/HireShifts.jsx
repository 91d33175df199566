import { useNavigation } from "@react-navigation/native";
import { useSide } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Row } from "../ui";
import DialogButton from "./DialogButton";
import { AddDialog, AskBackDialog } from "./OwnerDialogs";

function OwnerRow({ hire }) {
	const { t } = useTranslation();
	const { status, terms, worker } = hire;
	if (status === "active" && hire.firstDay !== hire.lastDay)
		return (
			<DialogButton
				as={Row}
				icon="add-circle-outline"
				label={t("shifts.add.action")}
				dialog={(close) => <AddDialog hires={[hire]} onClose={close} />}
			/>
		);
	return (
		<DialogButton
			as={Row}
			icon="repeat"
			label={t("shifts.askBack.action")}
			dialog={(close) => <AskBackDialog person={worker} hours={terms} onClose={close} />}
		/>
	);
}

/** Links a hire's screen to its shifts. The owner can also add a shift or ask the worker back. */
export default function HireShifts({ hire }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isOwner = useSide(hire) === "owner";
	const areBothHere = !hire.owner.deleted && !hire.worker.deleted;
	return (
		<Panel>
			<Row
				icon="calendar-outline"
				label={t("shifts.byMonth")}
				onPress={() => navigation.navigate("Shifts", { hireId: hire.id })}
			/>
			{areBothHere && isOwner && <OwnerRow hire={hire} />}
		</Panel>
	);
}
