import { useTranslation } from "../../src/locales/useTranslation";
import { widerRadius } from "../../utils/text/options";
import { Button } from "../ui";

export default function WiderRadiusButton({ radiusKm, onChange }) {
	const { t } = useTranslation();
	const km = widerRadius(radiusKm);
	if (!km) return null;
	return <Button kind="quiet" label={t("common.widen", { km })} onPress={() => onChange(km)} />;
}
