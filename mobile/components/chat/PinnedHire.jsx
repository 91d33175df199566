import { useNavigation } from "@react-navigation/native";
import { useHire } from "../../hooks/hires/useHires";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatShift, formatWage } from "../../utils/text/postText";
import { Badge } from "../ui";
import PinnedRow from "./PinnedRow";

/**
 * Once the seeker is hired, the chat shows the terms that were agreed, whatever the post now says.
 */
export default function PinnedHire({ thread }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: hire } = useHire(thread.hireId);
	const status = hire?.status === "active" ? "active" : "ended";
	return (
		<PinnedRow
			icon="briefcase"
			title={hire?.terms.title ?? thread.title}
			detail={hire && `${formatWage(hire.terms)} · ${formatShift(hire.terms)}`}
			badge={
				hire && (
					<Badge hue={status === "active" ? "green" : "slate"} label={t(`chat.hire.${status}`)} />
				)
			}
			onPress={() => navigation.navigate("Hire", { id: thread.hireId }, { pop: true })}
		/>
	);
}
