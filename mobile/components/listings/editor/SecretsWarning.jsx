import { useSecretsIn } from "../../../hooks/listings/useListingSecrets";
import { useTranslation } from "../../../src/locales/useTranslation";
import { Banner } from "../../ui";

/**
 * Warns the seller while a field of a confidential listing contains text that could identify them.
 */
export default function SecretsWarning({ form, name }) {
	const { t } = useTranslation();
	const secrets = useSecretsIn(form, [name]);
	if (!secrets) return null;
	return <Banner hue="rose" icon="warning" message={t("listings.editor.givenAway", { secrets })} />;
}
