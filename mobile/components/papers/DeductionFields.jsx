import { OWNER_PREMIUMS, TAX_PERCENTS, WORKER_PREMIUMS } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { PillsField, SwitchField, TextField } from "../form";
import { Panel, Text } from "../ui";

const PREMIUMS = { worker: WORKER_PREMIUMS, owner: OWNER_PREMIUMS };

/** Asks for the worker's household, which affects the tax, and the premiums actually billed. */
export default function DeductionFields({ form, saving }) {
	const { t } = useTranslation();
	const field = (name) => ({ form, name, label: t(`papers.option.${name}`) });
	const percents = TAX_PERCENTS.map((value) => ({ value, label: `${value}%` }));
	const durunuriHint =
		saving > 0
			? t("papers.option.saves", { amount: formatWon(saving) })
			: t("papers.option.durunuriHint");
	return (
		<>
			<Panel title={t("papers.item.incomeTax")} icon="people">
				<TextField {...field("family")} inputMode="numeric" />
				<TextField {...field("children")} inputMode="numeric" />
				<PillsField {...field("percent")} options={percents} />
			</Panel>
			<Panel title={t("papers.option.insurance")} icon="shield-checkmark">
				<SwitchField {...field("hasDurunuri")} hint={durunuriHint} />
				<TextField {...field("reportedPay")} optional inputMode="numeric" />
				<Text variant="caption" tone="secondary">
					{t("papers.option.billed")}
				</Text>
				{Object.entries(PREMIUMS).flatMap(([side, items]) =>
					items.map((item) => (
						<TextField
							key={side + item}
							form={form}
							name={`billed.${side}.${item}`}
							label={t(`papers.option.${side}`, { item: t(`papers.item.${item}`) })}
							optional
							inputMode="numeric"
						/>
					)),
				)}
			</Panel>
		</>
	);
}
