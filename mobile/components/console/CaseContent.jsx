import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { formatGrounds } from "../../utils/text/moderationText";
import { Gallery, ZoomablePhoto } from "../photos";
import { Banner, LabelledValue, Panel, Text } from "../ui";

/** Shows the content that a case is about, and its earlier wording if it has changed since. */
export default function CaseContent({ record }) {
	const { t } = useTranslation();
	const { kind, excerpt, now, hold, photoUrl, earlierMessages } = record;
	const words = kind === "check" || !now ? excerpt : (hold?.original?.body ?? now.excerpt);
	const before = hold?.original && [hold.original.displayName, hold.original.intro];
	const earlier = kind === "report" ? excerpt : before?.filter(Boolean).join(" / ");
	return (
		<Panel title={t("moderation.console.content")} icon="document-text">
			{earlierMessages.map(({ id, body, byAuthor }) => (
				<Text key={id} variant="caption" tone="secondary">
					{t(`moderation.console.${byAuthor ? "authorSaid" : "reporterSaid"}`, { body })}
				</Text>
			))}
			{words ? <Text selectable>{words}</Text> : null}
			{earlier && earlier !== words ? (
				<Text variant="caption" tone="secondary">
					{t("moderation.console.wasWorded", { words: earlier })}
				</Text>
			) : null}
			{now?.hourlyWage > 0 && (
				<LabelledValue label={t("posts.payType.hourly")} value={formatWon(now.hourlyWage)} />
			)}
			{photoUrl && (
				<ZoomablePhoto
					url={photoUrl}
					label={t(kind === "check" ? "moderation.console.proof" : "chat.photo")}
				/>
			)}
			{kind !== "check" && now?.photoUrls.length > 0 && <Gallery urls={now.photoUrls} />}
			{!now && <Banner hue="slate" message={t("moderation.console.gone")} />}
			{record.isClaimChanged && !record.closedAt && (
				<Banner icon="warning" message={t("moderation.console.claimChanged")} />
			)}
			{hold?.reason && (
				<Banner
					hue="rose"
					icon="eye-off"
					message={t("moderation.console.inForce", { grounds: formatGrounds(hold) })}
				/>
			)}
		</Panel>
	);
}
