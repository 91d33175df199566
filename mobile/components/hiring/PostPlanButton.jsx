import { joinedOn, postFieldsOf } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { today } from "../../utils/text/format";
import { Button } from "../ui";

const fromToday = (plan) =>
	plan.period === "same_day" ? { ...plan, startDate: today() } : joinedOn(plan, today());

/** Opens the post editor, filled in from `plan`. One kept from an earlier day starts today. */
export default function PostPlanButton({ shop, plan, label }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const open = () =>
		navigation.navigate("PostEditor", {
			...(shop && { shopId: shop.id }),
			plan: JSON.stringify(postFieldsOf(fromToday(plan))),
		});
	return <Button grow label={label ?? t("hiring.plan.post")} disabled={!plan} onPress={open} />;
}
