import { TAGS_BY_SIDE } from "@local-part-time-job/domain";
import { useState } from "react";
import { useFeedback, useGiveFeedback } from "../../hooks/reputation/useReputation";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, Chips, Dialog, Panel, Row, Text } from "../ui";

function FeedbackDialog({ hireId, feedback: { side, tags }, onClose }) {
	const { t } = useTranslation();
	const [chosen, choose] = useState(tags);
	const give = useGiveFeedback(hireId, onClose);
	const title = t(`reputation.ask.${side}.title`);
	const options = TAGS_BY_SIDE[side].map((tag) => ({
		value: tag,
		label: t(`reputation.tags.${tag}`),
	}));
	const footer = (
		<Button grow label={t("common.save")} busy={give.pending} onPress={() => give.run(chosen)} />
	);
	return (
		<Dialog sheet {...{ title, footer, onClose }}>
			<Chips label={title} options={options} value={chosen} onChange={choose} />
			<Text variant="caption" tone="secondary">
				{t(`reputation.ask.${side}.seenBy`)}
			</Text>
		</Dialog>
	);
}

/**
 * Shows the feedback that this user has given on a hire, and lets them give or change it. It
 * appears once the hire has a finished shift.
 */
export default function FeedbackPanel({ hireId }) {
	const { t } = useTranslation();
	const [isOpen, setOpen] = useState(false);
	const { data: feedback } = useFeedback(hireId);
	if (!feedback?.canGive) return null;
	const said = feedback.tags.map((tag) => t(`reputation.tags.${tag}`)).join(" · ");
	return (
		<>
			<Panel>
				<Row
					icon={said ? "thumbs-up" : "thumbs-up-outline"}
					label={t(`reputation.ask.${feedback.side}.title`)}
					hint={said || t("reputation.ask.hint")}
					onPress={() => setOpen(true)}
				/>
			</Panel>
			{isOpen && <FeedbackDialog {...{ hireId, feedback }} onClose={() => setOpen(false)} />}
		</>
	);
}
