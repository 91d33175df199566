import { SCORE_WEIGHTS } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Bar, Ring, Stack, Text } from "../ui";

// None of these is red, because every score that is shown is a match of some kind.
const PART_HUES = { category: "amber", period: "sky", distance: "green", days: "violet" };
const PARTS = Object.keys(PART_HUES);

/** A score out of 100 as a ring of its four parts, with what each part earned beside it. */
export default function MatchScore({ score, parts }) {
	const { t } = useTranslation();
	const { size } = useTheme();
	const styles = useStyles();
	const slices = PARTS.map((part) => ({ share: parts[part] / 100, hue: PART_HUES[part] }));

	return (
		<Stack row>
			<Ring slices={slices} size={size.scoreRing}>
				<Text aria-hidden variant="title">
					{score}
				</Text>
			</Ring>
			<Stack
				row
				wrap
				grow
				gap="sm"
				align="flex-end"
				accessible
				role="group"
				aria-label={describeScore(t, score, parts)}
			>
				{PARTS.map((part) => (
					<Stack key={part} gap="xs" style={styles.part}>
						<Stack row wrap gap="xxs" justify="space-between">
							<Text variant="tiny" tone="secondary">
								{t(`people.score.${part}`)}
							</Text>
							<Text variant="tiny">
								{Math.round(parts[part])}/{SCORE_WEIGHTS[part]}
							</Text>
						</Stack>
						<Bar share={parts[part] / SCORE_WEIGHTS[part]} hue={PART_HUES[part]} />
					</Stack>
				))}
			</Stack>
		</Stack>
	);
}

const rounded = (parts) => Object.fromEntries(PARTS.map((part) => [part, Math.round(parts[part])]));

/** The score and its parts in words, for screen readers. */
const describeScore = (t, score, parts) => t("people.score.label", { ...rounded(parts), score });

const useStyles = makeStyles(() => ({ part: { flexGrow: 1, flexBasis: "40%" } }));
