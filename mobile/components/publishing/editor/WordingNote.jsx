import { findUnfairWording } from "@local-part-time-job/domain";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Banner } from "../../ui";

/** Warns about wording that selects people by sex, age or looks. It never blocks publishing. */
export default function WordingNote({ values: { title, description }, children }) {
	const { t } = useTranslation();
	const findings = findUnfairWording(`${title}\n${description}`);
	if (findings.length === 0) return null;
	const lines = findings.map(({ ground, phrase }) => t(`publishing.wording.${ground}`, { phrase }));
	return (
		<Banner
			hue="rose"
			icon="warning"
			message={[...lines, t("publishing.wording.advice")].join("\n")}
		>
			{children}
		</Banner>
	);
}
