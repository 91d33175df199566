import { REPORT_REASONS } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";
import { formatWon } from "./format";

/** Another client may have given a reason in its own words. */
export const formatReason = (reason) =>
	REPORT_REASONS.includes(reason) ? i18n.t(`safety.report.reasons.${reason}`) : reason;

export const formatGrounds = ({ reason, note }) =>
	[formatReason(reason), note].filter(Boolean).join(" · ");

export const formatTarget = (type) => i18n.t(`moderation.target.${type}`);

const quote = ({ rule, phrase }) =>
	rule === "high_pay" ? formatWon(Number(phrase)) : `“${phrase}”`;

/** The scam rules' findings as one `{ rule, label, words }` a rule. */
export const groupFindings = (findings) =>
	[...new Set(findings.map(({ rule }) => rule))].map((rule) => ({
		rule,
		label: i18n.t(`moderation.rule.${rule}`),
		words: findings
			.filter((finding) => finding.rule === rule)
			.map(quote)
			.join(", "),
	}));
