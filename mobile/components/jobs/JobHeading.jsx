import { distanceBetween, formatDistance } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useOrigin } from "../../hooks/useOrigin";
import { formatHours, formatWon } from "../../utils/format";
import { formatWorkDays } from "../../utils/postText";
import StatusBadge from "../posts/StatusBadge";
import { HeroFigure, Stack, Text } from "../ui";
import JobBadges from "./JobBadges";

/** The top of Job detail: what, how much, when and how far. */
export default function JobHeading({ post, isMine }) {
	const { t } = useTranslation();
	const { point } = useOrigin();
	const cells = [
		{ label: t("jobs.field.days"), value: formatWorkDays(post) },
		{ label: t("jobs.field.hours"), value: formatHours(post) },
		point &&
			!isMine && { label: t("jobs.distance"), value: formatDistance(distanceBetween(point, post)) },
	];
	return (
		<>
			<Stack gap="sm">
				<Text role="heading" variant="display">
					{post.title}
				</Text>
				<JobBadges post={post}>
					{(isMine || post.status !== "open") && <StatusBadge status={post.status} />}
				</JobBadges>
			</Stack>
			<HeroFigure
				label={t("jobs.field.hourlyWage")}
				value={formatWon(post.hourlyWage)}
				note={
					post.perDeliveryFee > 0 && t("jobs.feeOnTop", { fee: formatWon(post.perDeliveryFee) })
				}
				cells={cells.filter(Boolean)}
			/>
		</>
	);
}
