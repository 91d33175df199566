import QRCode from "react-native-qrcode-svg";
import { useShopPosts } from "../../../hooks/posts/usePosts";
import { useShop } from "../../../hooks/shops/useShops";
import { linkToShop } from "../../../services/sharingService";
import { useTranslation } from "../../../src/locales/useTranslation";
import { useTheme } from "../../../src/styles/theming";
import { printPage, sharePage } from "../../../utils/device/printPage";
import { posterPage } from "../../../utils/text/posterPage";
import { formatWage } from "../../../utils/text/postText";
import { QueryScreen } from "../../shared";
import { Banner, Button, Panel, Screen, Stack, Text } from "../../ui";

/** No more posts than this fit on the sheet above the QR code. */
const POSTS_SHOWN = 3;

function Sheet({ shop, posts }) {
	const { t } = useTranslation();
	const { size, space } = useTheme();
	const url = linkToShop(shop.id);
	const page = () => posterPage({ shop, posts, url });
	return (
		<Screen
			scroll
			title={t("finding.poster.title")}
			footer={
				<>
					<Button
						grow
						kind="quiet"
						label={t("finding.poster.pdf")}
						onPress={() => sharePage(page(), "poster.pdf")}
					/>
					<Button
						grow
						icon="print-outline"
						label={t("finding.poster.print")}
						onPress={() => printPage(page())}
					/>
				</>
			}
		>
			{posts.length === 0 && <Banner message={t("finding.poster.noPosts")} />}
			<Panel>
				<Stack align="center">
					<Text variant="display" center>
						{t("finding.poster.heading")}
					</Text>
					<Text variant="heading" tone="accent" center>
						{shop.name}
					</Text>
					{posts.map((post) => (
						<Text key={post.id} variant="caption" center>
							{post.title} · {formatWage(post)}
						</Text>
					))}
					<QRCode value={url} size={size.map} quietZone={space.xl} />
					<Text variant="label" center>
						{t("finding.poster.scan")}
					</Text>
				</Stack>
			</Panel>
			<Text variant="caption" tone="secondary" center>
				{t("finding.poster.lasts")}
			</Text>
		</Screen>
	);
}

/** The A4 poster for a shop's door, whose QR code leads to the shop's open posts. */
export default function Poster({ route }) {
	const { t } = useTranslation();
	const title = t("finding.poster.title");
	const shopQuery = useShop(route.params.id);
	const postsQuery = useShopPosts(route.params.id);
	return (
		<QueryScreen query={shopQuery} title={title}>
			{(shop) => (
				<QueryScreen query={postsQuery} title={title}>
					{(posts) => <Sheet shop={shop} posts={posts.slice(0, POSTS_SHOWN)} />}
				</QueryScreen>
			)}
		</QueryScreen>
	);
}
