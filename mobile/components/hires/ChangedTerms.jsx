import { useTranslation } from "../../src/locales/useTranslation";
import { describeChanges } from "../../utils/text/termsText";
import { Banner } from "../ui";

/** Lists under `title` each term that differs between `before` and `after`, if there are any. */
export default function ChangedTerms({ title, before, after }) {
	useTranslation();
	const lines = describeChanges(before, after);
	if (lines.length === 0) return null;
	return <Banner icon="swap-horizontal" message={[title, ...lines].join("\n")} />;
}
