import { useState } from "react";
import { useApplication } from "../../hooks/applications/useApplications";
import { useTranslation } from "../../src/locales/useTranslation";
import SentResume from "../people/SentResume";
import { StatusBadge } from "../people/StatusBadges";
import PinnedRow from "./PinnedRow";

/** Shows the resume and the status of the application that a chat is about. */
export default function PinnedResume({ applicationId }) {
	const { t } = useTranslation();
	const { data: application } = useApplication(applicationId);
	const [isOpen, setOpen] = useState(false);
	if (!application) return null;
	const { title } = application.resume;
	return (
		<>
			<PinnedRow
				icon="document-text"
				title={title}
				label={t("people.resume.open", { title })}
				badge={<StatusBadge record={application} />}
				onPress={() => setOpen(true)}
			/>
			{isOpen && <SentResume application={application} onClose={() => setOpen(false)} />}
		</>
	);
}
