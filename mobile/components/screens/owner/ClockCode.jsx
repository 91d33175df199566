import { useState } from "react";
import QRCode from "react-native-qrcode-svg";
import { useClockCode } from "../../../hooks/shifts/useShifts";
import { useMyShops } from "../../../hooks/shops/useShops";
import { linkToClock } from "../../../services/shiftService";
import { useTranslation } from "../../../src/locales/useTranslation";
import { useTheme } from "../../../src/styles/theming";
import { QueryScreen, QueryView } from "../../shared";
import ShopFilter from "../../shifts/ShopFilter";
import NoShop from "../../shops/NoShop";
import { Panel, Screen, Stack, Text, View } from "../../ui";

function Code({ shop }) {
	const { t } = useTranslation();
	const { size, space } = useTheme();
	return (
		<QueryView query={useClockCode(shop.id)}>
			{({ code }) => (
				<Panel>
					<Stack align="center">
						<Text variant="heading" center>
							{shop.name}
						</Text>
						<View role="img" aria-label={t("shifts.code.qr")}>
							<QRCode value={linkToClock(shop.id, code)} size={size.map} quietZone={space.xl} />
						</View>
						<Text testID="clock code" variant="hero" tone="accent">
							{code.slice(0, 3)} {code.slice(3)}
						</Text>
						<Text variant="caption" tone="secondary" center>
							{t("shifts.code.hint")}
						</Text>
					</Stack>
				</Panel>
			)}
		</QueryView>
	);
}

/** Shows the code that workers clock in with. The owner holds it up or leaves it at the counter. */
export default function ClockCode({ route }) {
	const { t } = useTranslation();
	const [chosenId, choose] = useState(route.params?.shopId);
	const title = t("shifts.code.title");
	return (
		<QueryScreen query={useMyShops()} title={title}>
			{(shops) => {
				const shop = shops.find(({ id }) => id === chosenId) ?? shops[0];
				return (
					<Screen scroll title={title}>
						<ShopFilter shops={shops} value={shop?.id} onChange={(id) => id && choose(id)} />
						{shop ? <Code shop={shop} /> : <NoShop />}
					</Screen>
				);
			}}
		</QueryScreen>
	);
}
