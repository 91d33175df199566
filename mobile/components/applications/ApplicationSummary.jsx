import { useApplication } from "../../hooks/useApplications";
import SentResume from "../people/SentResume";
import StatusBadges from "../people/StatusBadges";

/** The resume card at the top of a chat about an application. */
export default function ApplicationSummary({ id }) {
	const { data: application } = useApplication(id);
	if (!application) return null;
	return (
		<SentResume application={application}>
			<StatusBadges record={application} />
		</SentResume>
	);
}
