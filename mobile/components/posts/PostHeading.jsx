import { distanceBetween, formatDistance } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useOrigin } from "../../hooks/map/useOrigin";
import { formatHours, formatWon } from "../../utils/text/format";
import { formatWorkDays } from "../../utils/text/postText";
import StatusBadge from "./StatusBadge";
import { HeroFigure, Stack, Text } from "../ui";
import PostBadges from "./PostBadges";

/** The top of Job detail: what, how much, when and how far. `isHeld` is for whoever got the job. */
export default function PostHeading({ post, isMine, isHeld }) {
	const { t } = useTranslation();
	const { point } = useOrigin();
	const cells = [
		{ label: t("posts.field.days"), value: formatWorkDays(post) },
		{ label: t("posts.field.hours"), value: formatHours(post) },
		point &&
			!isMine && {
				label: t("posts.distance"),
				value: formatDistance(distanceBetween(point, post)),
			},
	];
	return (
		<>
			<Stack gap="sm">
				<Text role="heading" variant="display">
					{post.title}
				</Text>
				<PostBadges post={post}>
					{(isMine || (post.status !== "open" && !isHeld)) && <StatusBadge status={post.status} />}
				</PostBadges>
			</Stack>
			<HeroFigure
				label={t("posts.field.hourlyWage")}
				value={formatWon(post.hourlyWage)}
				note={
					post.perDeliveryFee > 0 && t("posts.feeOnTop", { fee: formatWon(post.perDeliveryFee) })
				}
				cells={cells.filter(Boolean)}
			/>
		</>
	);
}
