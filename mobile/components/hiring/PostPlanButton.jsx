import { postFieldsOf } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { today } from "../../utils/text/format";
import { Button } from "../ui";

/**
 * Opens the post editor, filled in from `plan`. If the plan's start date has passed, the post
 * starts today.
 */
export default function PostPlanButton({ shop, plan, label, kind }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const open = () =>
		navigation.navigate("PostEditor", {
			...(shop && { shopId: shop.id }),
			plan: JSON.stringify(postFieldsOf(plan, today())),
		});
	return (
		<Button
			grow
			kind={kind}
			label={label ?? t("hiring.plan.post")}
			disabled={!plan}
			onPress={open}
		/>
	);
}
