import { useState } from "react";
import { useCase } from "../../../hooks/moderation/useConsole";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatWhen } from "../../../utils/text/format";
import { formatReason } from "../../../utils/text/moderationText";
import AccountHistory from "../../console/AccountHistory";
import CaseBadges from "../../console/CaseBadges";
import CaseContent from "../../console/CaseContent";
import DecisionDialog from "../../console/DecisionDialog";
import Findings from "../../moderation/Findings";
import { QueryScreen } from "../../shared";
import { Button, Panel, Row, Screen, Stack, Text } from "../../ui";

const ICONS = {
	hide: "eye-off-outline",
	remove: "trash-outline",
	restore: "eye-outline",
	release: "lock-open-outline",
	suspend: "ban-outline",
	reinstate: "refresh-outline",
};

function Grounds({ record: { reason, findings, details, reporterName, createdAt }, children }) {
	const { t } = useTranslation();
	const from = reporterName && t("moderation.console.reportedBy", { name: reporterName });
	return (
		<Stack gap="sm">
			{children}
			{reason && <Text variant="heading">{formatReason(reason)}</Text>}
			<Findings findings={findings} />
			{details ? <Text selectable>“{details}”</Text> : null}
			<Text variant="caption" tone="muted">
				{[from, formatWhen(createdAt)].filter(Boolean).join(" · ")}
			</Text>
		</Stack>
	);
}

/**
 * Puts the first and last of the actions that settle an open case in the footer. The other actions
 * become rows at the end of the screen.
 */
function splitActions({ actions, closedAt }) {
	const settling = closedAt ? [] : actions.filter((action) => action !== "suspend");
	const footer = [...new Set([settling.at(-1), settling[0]].filter(Boolean))];
	return { footer, further: actions.filter((action) => !footer.includes(action)) };
}

function CaseFile({ record, navigation }) {
	const { t } = useTranslation();
	const [action, setAction] = useState(null);
	const { footer, further } = splitActions(record);
	const choice = (name) => ({
		label: t(`moderation.console.action.${name}`),
		onPress: () => setAction(name),
	});

	function finish(decided) {
		setAction(null);
		// The case stays on screen after a take-down, so that the operator can also suspend the author.
		const isSettled = decided.closedAt && !record.closedAt && !["hide", "remove"].includes(action);
		if (isSettled || decided.erased) navigation.popTo("Console");
	}

	return (
		<Screen
			scroll
			title={t(`moderation.console.kind.${record.kind}`)}
			footer={
				footer.length > 0 &&
				footer.map((name) => (
					<Button
						key={name}
						grow
						kind={name === footer.at(-1) ? "primary" : "quiet"}
						{...choice(name)}
					/>
				))
			}
		>
			<Grounds record={record}>
				<CaseBadges record={record} />
			</Grounds>
			<CaseContent record={record} />
			<AccountHistory author={record.author} history={record.history} />
			{further.length > 0 && (
				<Panel gap="lg">
					{further.map((name) => (
						<Row
							key={name}
							icon={ICONS[name]}
							tone={name === "suspend" ? "error" : undefined}
							{...choice(name)}
						/>
					))}
				</Panel>
			)}
			{action && (
				<DecisionDialog
					record={record}
					action={action}
					onDone={finish}
					onClose={() => setAction(null)}
				/>
			)}
		</Screen>
	);
}

export default function Case({ navigation, route }) {
	const { t } = useTranslation();
	return (
		<QueryScreen query={useCase(route.params.id)} title={t("moderation.console.title")}>
			{(record) => <CaseFile record={record} navigation={navigation} />}
		</QueryScreen>
	);
}
