import { secretsIn } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useUser } from "../../src/stores/useSessionStore";
import { useMyShops } from "../shops/useShops";

/** What the editor's fields of these `names` give away of a confidential listing, as a list in words. */
export function useSecretsIn(form, names) {
	const user = useUser();
	const shops = useMyShops().data ?? [];
	const [confidential, address, ...texts] = useWatch({
		control: form.control,
		name: ["confidential", "addressText", ...names],
	});
	if (!confidential) return "";
	const secrets = [...shops.map(({ name }) => name), address, user?.displayName, user?.phone];
	return secretsIn(texts.join(" "), secrets).join(", ");
}
