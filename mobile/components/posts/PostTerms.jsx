import { groupDigits, isOneDay, koreanDate, leastBreakMinutes } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate } from "../../utils/text/format";
import { describeNeeds, formatWorkDates } from "../../utils/text/postText";
import { LabelledValue, Panel, Text } from "../ui";

/** Draws a panel of labelled `lines`, leaving out those that have no value. */
function Terms({ lines, ...panel }) {
	const { t } = useTranslation();
	const shown = Object.entries(lines).filter(([, value]) => value);
	return (
		<Panel {...panel}>
			{shown.map(([name, value]) => (
				<LabelledValue key={name} label={t(`posts.term.${name}`)} value={value} />
			))}
		</Panel>
	);
}

/** Shows a post's description, its terms and its requirements, each in a panel. */
export default function PostTerms({ post }) {
	const { t } = useTranslation();
	const people = (count) => count && t("posts.people", { count, number: groupDigits(count) });
	const breakMinutes = post.breakMinutes ?? leastBreakMinutes(post);
	// A post that closes at midnight is open through the day before.
	const lastDay = post.status === "open" && koreanDate(new Date(post.closesAt).getTime() - 1);

	const work = {
		// The date of a one-day job is already beside its pay.
		dates: !isOneDay(post) && formatWorkDates(post),
		break: breakMinutes > 0 && t("posts.unpaidMinutes", { minutes: breakMinutes }),
		headcount: people(post.headcount),
		event: post.eventName,
		guests: people(post.guestCount),
		kitchen: people(post.kitchenSize),
		monthlyPay: post.monthlyPayNote,
		vehicle: post.vehicle && t(`trade.vehicle.${post.vehicle}`),
		provided: ["meals", "uniform", "vehicle"]
			.filter((perk) => post[`${perk}Provided`])
			.map((perk) => t(`posts.perk.${perk}`))
			.join(", "),
		openUntil: lastDay && !isOneDay(post) && formatDate(lastDay),
	};
	const needs = describeNeeds(post);
	// A post that asks for nothing says so in one line of its terms, which needs no panel of its own.
	const asksNothing =
		!post.minExperienceMonths && Object.values(needs).filter(Boolean).length === 1;

	return (
		<>
			{post.description ? (
				<Panel icon="document-text" title={t("posts.field.description")}>
					<Text selectable>{post.description}</Text>
				</Panel>
			) : null}
			<Terms
				icon="calendar"
				title={t("posts.terms")}
				lines={asksNothing ? { ...work, ...needs } : work}
			/>
			{!asksNothing && <Terms icon="checkmark-circle" title={t("posts.needs")} lines={needs} />}
		</>
	);
}
