import { VENUES } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { PinMap } from "../map";
import { Panel, Row } from "../ui";

export default function PostPlace({ shop }) {
	const navigation = useNavigation();
	return (
		<Panel>
			<Row
				role="link"
				icon={VENUES[shop.category].icon}
				label={shop.name}
				hint={shop.addressText}
				onPress={() => navigation.navigate("ShopPage", { id: shop.id })}
			/>
			<PinMap point={shop} />
		</Panel>
	);
}
