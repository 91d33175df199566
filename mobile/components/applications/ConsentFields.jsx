import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { SwitchField } from "../form";
import { Panel } from "../ui";

/** Says whether the seeker has any box to tick before applying to `post` or accepting its offer. */
export const useAsksConsent = (post) => Boolean(useUser()?.phone) || post.adultsOnly;

/**
 * The boxes that a seeker ticks to apply or accept: being an adult, and sharing the phone number.
 */
export default function ConsentFields({ form, post }) {
	const { t } = useTranslation();
	const phone = useUser()?.phone;
	if (!useAsksConsent(post)) return null;
	return (
		<Panel>
			{post.adultsOnly && (
				<SwitchField
					checkbox
					form={form}
					name="confirmsAdult"
					label={t("people.apply.adult")}
					hint={t("people.apply.adultHint")}
				/>
			)}
			{phone && (
				<SwitchField
					checkbox
					form={form}
					name="sharesPhone"
					label={t("people.apply.sharePhone")}
					hint={t("hires.sharePhoneHint", { phone })}
				/>
			)}
		</Panel>
	);
}
