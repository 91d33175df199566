import { REPORT_REASONS } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatWon } from "./format";

/** A report made through the API may give its reason as free text, which is shown as it is. */
export const formatReason = (reason) =>
	REPORT_REASONS.includes(reason) ? t(`safety.report.reasons.${reason}`) : reason;

export const formatGrounds = ({ reason, note }) =>
	[formatReason(reason), note].filter(Boolean).join(" · ");

export const formatTarget = (type) => t(`moderation.target.${type}`);

const quote = ({ rule, phrase }) =>
	rule === "high_pay" ? formatWon(Number(phrase)) : `“${phrase}”`;

/** Groups the scam rules' findings into one `{ rule, label, words }` for each rule. */
export const groupFindings = (findings) =>
	[...new Set(findings.map(({ rule }) => rule))].map((rule) => ({
		rule,
		label: t(`moderation.rule.${rule}`),
		words: findings
			.filter((finding) => finding.rule === rule)
			.map(quote)
			.join(", "),
	}));
