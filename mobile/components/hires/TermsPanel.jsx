import { earliest, latest, payFieldOf, termsAsPaid } from "@local-part-time-job/domain";
import { useState } from "react";
import { useSide, useTermsForm } from "../../hooks/hires/useHires";
import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDay, today } from "../../utils/text/format";
import { describeChanges } from "../../utils/text/termsText";
import { DateTimeField, FormDialog, ShiftFields, TextField, WeekdaysField } from "../form";
import { Badge, Button, Panel, Stack, Text } from "../ui";
import TermLines from "./TermLines";

function TermsDialog({ hire, onClose }) {
	const { t } = useTranslation();
	const form = useTermsForm(hire, onClose);
	const number = (name, label) => <TextField {...{ form, name, label }} inputMode="numeric" />;
	return (
		<FormDialog form={form} title={t("hires.change.action")} onClose={onClose}>
			<DateTimeField
				form={form}
				name="from"
				mode="date"
				label={t("hires.change.from")}
				hint={t("hires.change.fromHint")}
			/>
			{number(payFieldOf(hire.terms), t(`hires.change.pay.${hire.terms.payType}`))}
			{hire.terms.category === "delivery" &&
				number("perDeliveryFee", t("posts.field.perDeliveryFee"))}
			{hire.firstDay !== hire.lastDay && (
				<WeekdaysField form={form} name="weekdays" label={t("posts.field.weekdays")} />
			)}
			<ShiftFields form={form} />
			<TextField
				form={form}
				name="breakMinutes"
				label={t("hires.change.break")}
				hint={t("hires.change.breakHint")}
				inputMode="numeric"
				optional
			/>
		</FormDialog>
	);
}

/** Lists each change to the hire's terms, the latest first. */
function History({ history }) {
	const { t } = useTranslation();
	const changes = history
		.slice(1)
		.map(({ from, terms }, index) => ({
			from,
			lines: describeChanges(history[index].terms, terms),
		}))
		.filter(({ lines }) => lines.length > 0)
		.reverse();
	if (changes.length === 0) return null;
	return (
		<Panel icon="swap-horizontal" title={t("hires.change.history")}>
			{changes.map(({ from, lines }) => (
				<Stack key={from} gap="xxs">
					<Stack row wrap gap="xs">
						<Text variant="label">{t("posts.from", { start: formatDay(from) })}</Text>
						{from > today() && <Badge hue="amber" label={t("hires.change.upcoming")} />}
					</Stack>
					<Text variant="caption" tone="secondary">
						{lines.join("\n")}
					</Text>
				</Stack>
			))}
		</Panel>
	);
}

/** Shows a hire's current terms and their history. The owner can change them from a chosen date. */
export default function TermsPanel({ hire }) {
	const { t } = useTranslation();
	const [isChanging, setChanging] = useState(false);
	const canChange = useSide(hire) === "owner" && hire.status === "active";
	const { rates } = useConfig();
	const nearestDay = latest(hire.firstDay, earliest(today(), hire.lastDay));
	return (
		<>
			<Panel icon="calendar" title={t("posts.terms")}>
				<TermLines terms={termsAsPaid(hire.terms, nearestDay, rates)} />
				{canChange && (
					<Button kind="quiet" label={t("hires.change.action")} onPress={() => setChanging(true)} />
				)}
			</Panel>
			<History history={hire.termsHistory} />
			{isChanging && <TermsDialog hire={hire} onClose={() => setChanging(false)} />}
		</>
	);
}
