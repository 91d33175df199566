import { ROLES } from "@local-part-time-job/domain";
import { optionsOf } from "../../utils/text/options";

const ICONS = { seeker: "walk", owner: "storefront" };

export const roleOptions = () =>
	optionsOf("account.roles", ROLES).map((role) => ({ ...role, icon: ICONS[role.value] }));
