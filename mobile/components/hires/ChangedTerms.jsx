import { useTranslation } from "react-i18next";
import { describeChanges } from "../../utils/text/termsText";
import { Banner } from "../ui";

/** Each term that differs between `before` and `after`, under `title`. With none it is absent. */
export default function ChangedTerms({ title, before, after }) {
	useTranslation();
	const lines = describeChanges(before, after);
	if (lines.length === 0) return null;
	return <Banner icon="swap-horizontal" message={[title, ...lines].join("\n")} />;
}
