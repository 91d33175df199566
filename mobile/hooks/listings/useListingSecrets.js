import { secretsIn } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useUser } from "../../src/stores/useSessionStore";
import { useMyShops } from "../shops/useShops";

/**
 * Looks in the named fields of a confidential listing for the seller's name, phone number, address
 * or shop names. It returns those that it finds as one comma-separated string.
 */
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
