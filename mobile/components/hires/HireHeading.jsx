import { termsOn } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDay, formatHours, today } from "../../utils/text/format";
import { formatHireDates } from "../../utils/text/termsText";
import { Badge, HeroFigure, Stack, Text } from "../ui";

const HUES = { upcoming: "green", active: "green", ended: "slate", cancelled: "rose" };

/**
 * Draws the top of a hire's screen. Until the work begins, the first day is shown in large type.
 * `namesShop` is for the owner, whose screen has the worker's name as its title.
 */
export default function HireHeading({ hire, namesShop }) {
	const { t } = useTranslation();
	const { status, firstDay, undoneBy } = hire;
	const stage = status === "active" && firstDay >= today() ? "upcoming" : status;
	return (
		<>
			<Stack gap="sm">
				{namesShop && <Text tone="secondary">{hire.terms.shopName}</Text>}
				<Text role="heading" variant="display">
					{hire.terms.title}
				</Text>
				<Stack row wrap gap="xs">
					<Badge hue={HUES[stage]} label={t(`hires.status.${stage}`)} />
					{stage !== "upcoming" && (
						<Text variant="caption" tone="secondary">
							{firstDay ? formatHireDates(hire) : t(`hires.cancel.${undoneBy}.by`)}
						</Text>
					)}
				</Stack>
			</Stack>
			{stage === "upcoming" && (
				<HeroFigure
					label={t("hires.firstDay")}
					value={formatDay(firstDay)}
					note={formatHours(termsOn(hire, firstDay))}
				/>
			)}
		</>
	);
}
