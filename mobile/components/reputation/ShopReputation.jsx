import { useReputation } from "../../hooks/reputation/useReputation";
import { useTranslation } from "../../src/locales/useTranslation";
import { Fact, Panel, Stack } from "../ui";
import TagBadges from "./TagBadges";

const BRIEF_TAGS = 2;

/**
 * Shows a shop's reputation once there is any. `brief` is a short form for use inside another
 * panel.
 */
export default function ShopReputation({ shopId, brief }) {
	const { t } = useTranslation();
	const { workers, tags, cameBack, repliesWithinMinutes } = useReputation(shopId).data ?? {};
	if (!workers && !repliesWithinMinutes) return null;
	const replies = repliesWithinMinutes && (
		<Fact icon="chatbubble-ellipses-outline">
			{t(`reputation.shop.replies.${repliesWithinMinutes}`)}
		</Fact>
	);
	if (brief)
		return (
			<Stack gap="sm">
				<TagBadges tags={tags.slice(0, BRIEF_TAGS)} />
				{replies}
			</Stack>
		);
	return (
		<Panel icon="thumbs-up" title={t("reputation.shop.title")}>
			<TagBadges tags={tags} />
			<Stack gap="xs">
				{workers && <Fact icon="people-outline">{t("reputation.shop.workers", { workers })}</Fact>}
				{cameBack > 0 && (
					<Fact icon="repeat">{t("reputation.shop.cameBack", { workers: cameBack })}</Fact>
				)}
				{replies}
			</Stack>
		</Panel>
	);
}
