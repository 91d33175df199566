import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { PLAN_NAMES } from "../../src/stores/usePlansStore";
import { IconButton, Pills, Stack } from "../ui";

/** Lets the owner choose which plan the form is editing, or remove that plan. */
export default function PlanChoice({ planner: { plans, current, select, remove } }) {
	const { t } = useTranslation();
	if (plans.length < 2) return null;
	const options = plans.map((_, value) => ({
		value,
		label: t("hiring.compare.plan", { name: PLAN_NAMES[value] }),
	}));
	const label = t("hiring.compare.remove", { name: PLAN_NAMES[current] });
	const question = {
		title: t("hiring.compare.removeTitle", { name: PLAN_NAMES[current] }),
		confirmLabel: t("common.delete"),
		destructive: true,
	};
	return (
		<Stack row gap="xs">
			<Stack grow>
				<Pills label={t("hiring.plan.title")} options={options} value={current} onChange={select} />
			</Stack>
			<IconButton
				icon="trash-outline"
				label={label}
				onPress={async () => (await confirm(question)) && remove()}
			/>
		</Stack>
	);
}
