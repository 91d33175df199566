import { useTranslation } from "../../src/locales/useTranslation";
import { formatMonths } from "../../utils/text/format";
import { Fact, Stack } from "../ui";

/** Lists a resume's past jobs. With `most` it lists only that many, and counts the rest. */
export default function Experiences({ experiences, most = experiences.length }) {
	const { t } = useTranslation();
	if (experiences.length === 0) return null;
	return (
		<Stack gap="xs">
			{experiences.slice(0, most).map(({ shop, role, months }, index) => (
				<Fact key={index} icon="briefcase-outline">
					{[shop, role, formatMonths(months)].join(" · ")}
				</Fact>
			))}
			{experiences.length > most && (
				<Fact icon="ellipsis-horizontal">
					{t("people.resume.more", { more: experiences.length - most })}
				</Fact>
			)}
		</Stack>
	);
}
