import { HOUR_MS } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Text } from "../ui";
import ShareButton from "./ShareButton";

/** Invites the owner to share a post during its first hour, when sharing does the most good. */
export default function SharePrompt({ post }) {
	const { t } = useTranslation();
	const [openedAt] = useState(Date.now);
	if (post.status !== "open" || openedAt - new Date(post.publishedAt) > HOUR_MS) return null;
	return (
		<Panel title={t("finding.share.prompt")} icon="megaphone" gap="sm">
			<Text variant="caption" tone="secondary">
				{t("finding.share.promptHint")}
			</Text>
			<ShareButton isMine post={post} label={t("finding.share.action")} />
		</Panel>
	);
}
