import { coveredWeekdays, isRealDate, parseWon, VENUES } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { PERIOD_HUES } from "../../../utils/text/options";
import { describeNeeds, formatWorkDates } from "../../../utils/text/postText";
import PostSummary from "../../posts/PostSummary";
import { Card, Fact, Text } from "../../ui";

/** Previews the post as seekers will see it. The form's values may still be incomplete. */
export default function PostPreview({ values, shop }) {
	const { t } = useTranslation();
	if (!isRealDate(values.startDate) || !values.startTime || !values.endTime) return null;
	const post = {
		...values,
		shopName: shop.name,
		title: values.title || t("publishing.editor.untitled"),
		weekdays: values.weekdays ?? coveredWeekdays(values),
		perDeliveryFee: parseWon(values.perDeliveryFee),
		adultsOnly: values.adultsOnly || VENUES[shop.category].drinkLed,
	};
	// Experience and age are left out, because PostSummary already shows them as badges.
	const { experience, age, ...unsaid } = describeNeeds(post);
	const needs = Object.entries(unsaid).flatMap(([name, value]) =>
		value ? `${t(`posts.term.${name}`)}: ${value.replaceAll("\n", ", ")}` : [],
	);
	return (
		<Card hue={PERIOD_HUES[post.period]}>
			<PostSummary post={post} />
			<Fact icon="calendar-outline">{formatWorkDates(post)}</Fact>
			{needs.length > 0 && <Fact icon="checkmark-circle-outline">{needs.join("\n")}</Fact>}
			{post.description ? (
				<Text variant="caption" tone="secondary" numberOfLines={2}>
					{post.description}
				</Text>
			) : null}
		</Card>
	);
}
