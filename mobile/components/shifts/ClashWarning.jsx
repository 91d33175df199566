import { useTranslation } from "../../src/locales/useTranslation";
import { formatShiftTime } from "../../utils/text/shiftText";
import { Banner } from "../ui";

/**
 * Warns that a post overlaps shifts that the user already has. `clashes` come from `useClashes`.
 */
export default function ClashWarning({ clashes }) {
	const { t } = useTranslation();
	const [first, ...others] = clashes;
	if (!first) return null;
	const words = { when: formatShiftTime(first), shop: first.terms.shopName, more: others.length };
	const message = t(others.length > 0 ? "shifts.clash.several" : "shifts.clash.one", words);
	return <Banner hue="orange" icon="warning" message={message} />;
}
