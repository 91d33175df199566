import { usePhoneSharing } from "../../hooks/hires/useHires";
import { useAskBackChoice } from "../../hooks/shifts/useShifts";
import { useAskBackChoosing } from "../../hooks/shifts/useWorkerActions";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { Panel, SwitchRow } from "../ui";

/** Lets the worker choose whether this owner may see their phone number, and may ask them back. */
export default function WorkerChoices({ hire }) {
	const { t } = useTranslation();
	const phone = useUser()?.phone;
	const sharing = usePhoneSharing(hire);
	const askBack = useAskBackChoice(hire.id).data;
	const choosing = useAskBackChoosing(hire.id);
	const mayShare = Boolean(phone) && hire.status === "active";
	if (!mayShare && !askBack) return null;

	return (
		<Panel>
			{mayShare && (
				<SwitchRow
					label={t("hires.sharePhone")}
					hint={t("hires.sharePhoneHint", { phone })}
					value={hire.sharesPhone}
					onChange={sharing.run}
				/>
			)}
			{askBack && (
				<SwitchRow
					label={t("shifts.askBack.allow")}
					hint={t("shifts.askBack.allowHint")}
					value={askBack.allowed}
					onChange={choosing.run}
				/>
			)}
		</Panel>
	);
}
