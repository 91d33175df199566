import { findScamSigns } from "@local-part-time-job/domain";
import { useMemo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { Banner } from "../ui";

/** Warns beneath a received message that reads like a scam. The check runs only on this device. */
export default function ScamCaution({ text }) {
	const { t } = useTranslation();
	const [sign] = useMemo(() => findScamSigns(text), [text]);
	if (!sign) return null;
	return <Banner hue="rose" icon="warning" message={t(`moderation.caution.${sign.rule}`)} />;
}
