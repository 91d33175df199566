import { findScamSigns } from "@local-part-time-job/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../ui";

/** Beneath someone else's message that reads like a scam. It is judged on this phone alone. */
export default function ScamCaution({ text }) {
	const { t } = useTranslation();
	const [sign] = useMemo(() => findScamSigns(text), [text]);
	if (!sign) return null;
	return <Banner hue="rose" icon="warning" message={t(`moderation.caution.${sign.rule}`)} />;
}
