import {
	coveredWeekdays,
	isRealDate,
	parseWon,
	VENUES,
	wageFloor,
} from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../../hooks/useConfig";
import { useUser } from "../../../src/stores/useSessionStore";
import { formatWon, today } from "../../../utils/format";
import { PERIOD_HUES } from "../../../utils/options";
import { formatWorkDates } from "../../../utils/postText";
import { SwitchField, TextField } from "../../form";
import PostCosts from "../../hiring/PostCosts";
import JobSummary from "../../jobs/JobSummary";
import { Button, Card, Fact, Stack, Text } from "../../ui";
import WordingNote from "./WordingNote";

/** The post as seekers will see it, from values that may still be half typed. */
function Preview({ values, shop }) {
	const { t } = useTranslation();
	if (!isRealDate(values.startDate) || !values.startTime || !values.endTime) return null;
	const post = {
		...values,
		shopName: shop.name,
		title: values.title || t("posts.editor.untitled"),
		weekdays: values.weekdays ?? coveredWeekdays(values),
		hourlyWage: parseWon(values.hourlyWage) ?? 0,
		perDeliveryFee: parseWon(values.perDeliveryFee),
		adultsOnly: values.adultsOnly || VENUES[shop.category].drinkLed,
	};
	return (
		<Card hue={PERIOD_HUES[post.period]}>
			<JobSummary post={post} />
			<Fact icon="calendar-outline">{formatWorkDates(post)}</Fact>
			{post.description ? (
				<Text variant="caption" tone="secondary" numberOfLines={2}>
					{post.description}
				</Text>
			) : null}
		</Card>
	);
}

export default function PayStep({ editor }) {
	const { t } = useTranslation();
	const { form, values, shop, place } = editor;
	const { rates } = useConfig();
	const phone = useUser()?.phone;
	const toText = () => place.showFaults(["description"]);

	return (
		<>
			<WordingNote values={values}>
				<Button kind="link" label={t("posts.wording.edit")} onPress={toText} />
			</WordingNote>
			<Preview values={values} shop={shop} />
			<Stack row align="flex-start">
				<TextField
					grow
					form={form}
					name="hourlyWage"
					label={t("posts.editor.hourlyWage")}
					hint={t("posts.editor.wageHint", { wage: formatWon(wageFloor(values, today(), rates)) })}
					inputMode="numeric"
				/>
				<TextField
					grow
					form={form}
					name="headcount"
					label={t("jobs.field.headcount")}
					inputMode="numeric"
				/>
			</Stack>
			<SwitchField
				form={form}
				name="sharePhone"
				label={t("posts.editor.sharePhone")}
				hint={phone ? t("posts.editor.sharePhoneHint", { phone }) : t("posts.editor.noPhoneHint")}
				disabled={!phone && !values.sharePhone}
			/>
			<PostCosts editor={editor} />
		</>
	);
}
