import { useTranslation } from "react-i18next";
import { formatHours, formatWon } from "../../utils/format";
import { formatWorkDates, formatWorkDays } from "../../utils/postText";
import { Banner, Stack, Text } from "../ui";

const READINGS = [
	(post) => post.title,
	(post) => post.shopName,
	(post) => formatWon(post.hourlyWage),
	formatWorkDates,
	formatWorkDays,
	formatHours,
];

/** Each term that now reads differently, as "before → after". */
const describeChanges = (post, changes) =>
	READINGS.map((read) => [read(post), read({ ...post, ...changes })])
		.filter(([before, after]) => before !== after)
		.map((pair) => pair.join(" → "));

/** A job as the seeker agreed to it, with its `changes` since under `changesTitle`. */
export default function PostTerms({ post, changes, changesTitle }) {
	const { t } = useTranslation();
	const changed = describeChanges(post, changes);
	return (
		<>
			<Stack gap="xxs">
				<Text variant="caption" tone="secondary" numberOfLines={1}>
					{post.shopName}
				</Text>
				<Text variant="heading">{post.title}</Text>
				<Stack row wrap gap="xxs" align="baseline" justify="space-between">
					<Text variant="label" tone="accent">
						{t("jobs.perHour", { wage: formatWon(post.hourlyWage) })}
					</Text>
					<Text variant="caption" tone="secondary">
						{formatWorkDays(post)} {formatHours(post)}
					</Text>
				</Stack>
			</Stack>
			{changed.length > 0 && (
				<Banner icon="swap-horizontal" message={[changesTitle, ...changed].join("\n")} />
			)}
		</>
	);
}
