import { useTranslation } from "../../src/locales/useTranslation";
import { certificateName, listLabels } from "../../utils/text/peopleText";
import { Fact } from "../ui";

/** Lists the skills, certificates, licences and vehicles of a profile or resume for the owner. */
export default function Qualifications({ record, certificates }) {
	const { t } = useTranslation();
	const { skills, licences, vehicles, healthCertificateValid: isValid } = record;
	const riding = [listLabels("trade.licence", licences), listLabels("trade.vehicle", vehicles)];
	const lines = {
		"construct-outline": listLabels("trade.skill", skills),
		"ribbon-outline": certificates.map(certificateName).join(" · "),
		"medkit-outline":
			isValid !== null && (isValid ? t("people.health.valid") : t("people.health.expired")),
		"bicycle-outline": riding.filter(Boolean).join(" · "),
	};
	return Object.entries(lines)
		.filter(([, text]) => text)
		.map(([icon, text]) => (
			<Fact key={icon} icon={icon}>
				{text}
			</Fact>
		));
}
