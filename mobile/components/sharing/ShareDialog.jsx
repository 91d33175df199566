import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { linkToPost, linkToShop } from "../../services/sharingService";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { CAN_SHARE_LINKS, shareLink } from "../../utils/device/shareLink";
import { formatWage } from "../../utils/text/postText";
import { Dialog, Row, Text } from "../ui";

/** Lists the ways to share a `post` or a `shop`. Its owner can also print a poster. */
export default function ShareDialog({ post, shop = post.shop, isMine, onClose }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isCopyRefused, setCopyRefused] = useState(false);
	const url = post ? linkToPost(post.id) : linkToShop(shop.id);
	const words = post ? [shop.name, post.title, formatWage(post)].join(" · ") : shop.name;

	async function copy() {
		if (!(await setStringAsync(url))) return setCopyRefused(true);
		showToast("success", t("finding.share.copied"));
		onClose();
	}

	function openPoster() {
		onClose();
		navigation.navigate("Poster", { id: shop.id });
	}

	return (
		<Dialog sheet title={t("finding.share.title")} onClose={onClose}>
			{CAN_SHARE_LINKS && (
				<Row
					icon="share-social-outline"
					label={t("finding.share.send")}
					hint={t("finding.share.sendHint")}
					onPress={() => shareLink(words, url)}
				/>
			)}
			<Row
				icon="link-outline"
				label={t("finding.share.copy")}
				hint={t("finding.share.copyHint")}
				onPress={copy}
			/>
			{isMine && (
				<Row
					icon="qr-code-outline"
					label={t("finding.poster.title")}
					hint={t("finding.poster.hint")}
					onPress={openPoster}
				/>
			)}
			{isCopyRefused && (
				<>
					<Text role="alert" variant="caption" tone="error">
						{t("finding.share.notCopied")}
					</Text>
					<Text selectable variant="caption">
						{url}
					</Text>
				</>
			)}
		</Dialog>
	);
}
