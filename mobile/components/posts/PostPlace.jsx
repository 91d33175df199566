import { VENUES } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { PinMap } from "../map";
import { Gallery } from "../photos";
import ShopReputation from "../reputation/ShopReputation";
import PinFix from "../shops/PinFix";
import ShopAddress from "../shops/ShopAddress";
import { Panel, Row } from "../ui";

export default function PostPlace({ shop, isMine }) {
	const navigation = useNavigation();
	return (
		<Panel>
			<Row
				role="link"
				icon={VENUES[shop.category].icon}
				label={shop.name}
				onPress={() => navigation.navigate("ShopPage", { id: shop.id })}
			/>
			{shop.photoUrls.length > 0 && <Gallery urls={shop.photoUrls} />}
			<ShopReputation brief shopId={shop.id} />
			<ShopAddress shop={shop} />
			<PinMap point={shop} />
			{isMine && <PinFix shop={shop} />}
		</Panel>
	);
}
