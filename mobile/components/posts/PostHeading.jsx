import {
	distanceBetween,
	expectedPay,
	formatDistance,
	isOneDay,
	isPaidHourly,
} from "@local-part-time-job/domain";
import { useOrigin } from "../../hooks/map/useOrigin";
import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatHours, formatWon } from "../../utils/text/format";
import {
	formatHourlyEquivalent,
	formatPayAmount,
	formatWage,
	formatWorkDays,
	isOpenWithNoShift,
} from "../../utils/text/postText";
import StatusBadge from "./StatusBadge";
import { Banner, HeroFigure, Stack, Text } from "../ui";
import PostBadges from "./PostBadges";
import RiderEstimate from "./RiderEstimate";

/**
 * Shows the pay as the post quotes it. A one-day job at an hourly wage shows the day's total first.
 */
function Pay({ post, cells }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const plan = { ...post, fiveOrMoreStaff: post.shop.fiveOrMoreStaff };
	const figure =
		isOneDay(post) && isPaidHourly(post)
			? {
					label: t("posts.dayTotal"),
					value: formatWon(expectedPay(plan, post.startDate, rates).gross),
					note: formatWage(post),
				}
			: {
					label: t(`posts.payType.${post.payType ?? "hourly"}`),
					value: formatPayAmount(post),
					note: formatHourlyEquivalent(post),
				};
	const notes = [
		figure.note,
		!isPaidHourly(post) && t(`posts.payCovers.${post.payType}`),
		post.perDeliveryFee > 0 && t("posts.feeOnTop", { fee: formatWon(post.perDeliveryFee) }),
	];
	return <HeroFigure {...figure} note={notes.filter(Boolean).join("\n")} cells={cells} />;
}

/**
 * Draws the top of a post's screen: its title, pay, days, hours and distance. `isHired` means that
 * the viewer was hired on this post, and hides the badge that says it is closed.
 */
export default function PostHeading({ post, isMine, isHired }) {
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
					{(isMine || (post.status !== "open" && !isHired)) && (
						<StatusBadge status={post.status} held={post.held} />
					)}
				</PostBadges>
			</Stack>
			{isOpenWithNoShift(post) && <Banner icon="time" message={t("hiring.pay.noShiftLeft")} />}
			<Pay post={post} cells={cells.filter(Boolean)} />
			{post.perDeliveryFee > 0 && <RiderEstimate post={post} />}
		</>
	);
}
