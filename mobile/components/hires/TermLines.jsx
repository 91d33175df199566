import { useTranslation } from "../../src/locales/useTranslation";
import { describeTerms } from "../../utils/text/termsText";
import { LabelledValue } from "../ui";

/** The pay and hours of a hire, a line each. */
export default function TermLines({ terms }) {
	useTranslation();
	return describeTerms(terms, ["pay", "fee", "payNote", "payDay", "days", "hours", "break"]).map(
		(line) => <LabelledValue key={line.label} {...line} />,
	);
}
