import { useState } from "react";
import { useTranslation } from "react-i18next";
import { makeStyles } from "../../src/styles/theming";
import { Dialog, Tappable, Text } from "../ui";
import FitChecklist from "./FitChecklist";
import MatchScore, { describeScore } from "./MatchScore";

/** A candidate's score as one number. A tap shows its parts and the post's requirements. */
export default function ScoreButton({ candidate: { displayName, score, scoreParts, fit } }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const [isOpen, setOpen] = useState(false);
	const met = fit?.filter(({ state }) => state === "met").length;
	return (
		<>
			<Tappable
				label={describeScore(t, score, scoreParts)}
				onPress={() => setOpen(true)}
				style={styles.button}
			>
				<Text variant="label" tone="accent">
					{t("people.score.points", { score })}
				</Text>
				{fit && (
					<Text variant="tiny" tone="secondary">
						{t("people.fit.share", { met, all: fit.length })}
					</Text>
				)}
			</Tappable>
			{isOpen && (
				<Dialog
					sheet
					title={t("people.score.of", { name: displayName })}
					onClose={() => setOpen(false)}
				>
					<MatchScore score={score} parts={scoreParts} />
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
