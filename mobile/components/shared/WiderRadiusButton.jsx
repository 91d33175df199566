import { RADII_KM } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../ui";

export default function WiderRadiusButton({ radiusKm, onChange }) {
	const { t } = useTranslation();
	const km = RADII_KM.find((radius) => radius > radiusKm);
	if (!km) return null;
	return <Button kind="quiet" label={t("common.widen", { km })} onPress={() => onChange(km)} />;
}
