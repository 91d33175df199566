import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "../../src/locales/useTranslation";
import { showToast } from "../../src/stores/useToastStore";
import { Fact, IconButton, Stack, Text } from "../ui";

/**
 * A shop's address, which can be copied into a map app, and the owner's note on finding the door.
 */
export default function ShopAddress({ shop: { addressText, directions } }) {
	const { t } = useTranslation();
	async function copy() {
		if (await setStringAsync(addressText)) showToast("success", t("shops.address.copied"));
		else showToast("error", t("shops.address.notCopied"));
	}
	return (
		<Stack gap="xs">
			<Stack row>
				<Text selectable grow>
					{addressText}
				</Text>
				<IconButton icon="copy-outline" label={t("shops.address.copy")} onPress={copy} />
			</Stack>
			{directions ? <Fact icon="walk-outline">{directions}</Fact> : null}
		</Stack>
	);
}
