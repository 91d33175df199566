import { groupDigits, koreanDate, leastBreakMinutes } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { formatDate, formatMonths } from "../../utils/format";
import { formatWorkDates } from "../../utils/postText";
import { LabelledValue, Panel, Text } from "../ui";

/** A panel of the `lines` that have a value, each under its field's name. */
function Terms({ lines, ...panel }) {
	const { t } = useTranslation();
	const shown = Object.entries(lines).filter(([, value]) => value);
	return (
		<Panel {...panel}>
			{shown.map(([name, value]) => (
				<LabelledValue key={name} label={t(`jobs.term.${name}`)} value={value} />
			))}
		</Panel>
	);
}

/** What the work is, what it offers and what it asks for. */
export default function JobTerms({ post }) {
	const { t } = useTranslation();
	const named = (list, ids) => ids.map((id) => t(`trade.${list}.${id}`)).join("\n");
	const people = (count) => count && t("jobs.people", { count, number: groupDigits(count) });
	const breakMinutes = post.breakMinutes ?? leastBreakMinutes(post);
	// A post that closes at midnight is open through the day before.
	const lastDay = post.status === "open" && koreanDate(new Date(post.closesAt).getTime() - 1);

	const work = {
		dates: formatWorkDates(post),
		break: breakMinutes > 0 && t("jobs.unpaidMinutes", { minutes: breakMinutes }),
		headcount: people(post.headcount),
		event: post.eventName,
		guests: people(post.guestCount),
		kitchen: people(post.kitchenSize),
		monthlyPay: post.monthlyPayNote,
		vehicle: post.vehicle && t(`trade.vehicle.${post.vehicle}`),
		provided: ["meals", "uniform", "vehicle"]
			.filter((perk) => post[`${perk}Provided`])
			.map((perk) => t(`jobs.perk.${perk}`))
			.join(", "),
		openUntil: lastDay && post.period !== "same_day" && formatDate(lastDay),
	};
	const needs = {
		experience: post.minExperienceMonths
			? t("jobs.atLeast", { time: formatMonths(post.minExperienceMonths) })
			: t("jobs.anyExperience"),
		required: named("certificate", post.requiredCertificates),
		preferred: named("certificate", post.preferredCertificates),
		healthCertificate: post.healthCertificateRequired && t("jobs.needed"),
		licence: post.licence && t(`trade.licence.${post.licence}`),
		insurance: post.insuranceRequired && t("jobs.needed"),
		age: post.adultsOnly && t("jobs.field.adultsOnly"),
	};

	return (
		<>
			{post.description ? (
				<Panel icon="document-text" title={t("jobs.field.description")}>
					<Text selectable>{post.description}</Text>
				</Panel>
			) : null}
			<Terms icon="calendar" title={t("jobs.terms")} lines={work} />
			<Terms icon="checkmark-circle" title={t("jobs.needs")} lines={needs} />
		</>
	);
}
