import { HOUR_MS } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel } from "../ui";
import ShareButton from "./ShareButton";

/** Invites the owner to share a post during its first hour, when sharing does the most good. */
export default function SharePrompt({ post }) {
	const { t } = useTranslation();
	const [openedAt] = useState(Date.now);
	if (post.status !== "open" || openedAt - new Date(post.publishedAt) > HOUR_MS) return null;
	return (
		<Panel>
			<ShareButton
				isMine
				post={post}
				label={t("finding.share.action")}
				hint={t("finding.share.promptHint")}
			/>
		</Panel>
	);
}
