import { findScamSigns } from "@local-part-time-job/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../ui";

/**
 * A warning beneath someone else's message that reads like a scam. The check runs on this phone
 * alone.
 */
export default function ScamCaution({ text }) {
	const { t } = useTranslation();
	const [sign] = useMemo(() => findScamSigns(text), [text]);
	if (!sign) return null;
	return <Banner hue="rose" icon="warning" message={t(`moderation.caution.${sign.rule}`)} />;
}
