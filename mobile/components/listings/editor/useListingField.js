import { useTranslation } from "../../../src/locales/useTranslation";

/** Gives the props that tie a field to the form and to its label. */
export function useListingField(form) {
	const { t } = useTranslation();
	return (name) => ({ form, name, label: t(`listings.field.${name}`) });
}
