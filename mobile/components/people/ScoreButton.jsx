import { useState } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../src/styles/theming";
import { Dialog, Tappable, Text } from "../ui";
import FitChecklist from "./FitChecklist";
import MatchScore, { describeScore } from "./MatchScore";

/**
 * A candidate's score as one number. A tap shows its parts and the post's requirements. Someone with
 * no visible profile has no score, but the resume still meets some requirements.
 */
export default function ScoreButton({ candidate: { displayName, score, scoreParts, fit } }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isOpen, setOpen] = useState(false);
	const met = fit?.filter(({ state }) => state === "met").length;
	const share = fit && t("people.fit.share", { met, all: fit.length });
	return (
		<>
			<Tappable
				label={scoreParts ? describeScore(t, score, scoreParts) : share}
				onPress={() => setOpen(true)}
				style={styles.button}
			>
				{scoreParts && (
					<Text variant="label" tone="accent">
						{t("people.score.points", { score })}
					</Text>
				)}
				{fit && (
					<Text variant="tiny" tone="secondary">
						{share}
					</Text>
				)}
			</Tappable>
			{isOpen && (
				<Dialog
					sheet
					title={t("people.score.of", { name: displayName })}
					onClose={() => setOpen(false)}
				>
					{scoreParts && <MatchScore score={score} parts={scoreParts} />}
					{fit && <FitChecklist fit={fit} />}
				</Dialog>
			)}
		</>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	button: {
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: space.sm,
		borderRadius: radius.md,
		backgroundColor: colors.raised,
	},
}));
