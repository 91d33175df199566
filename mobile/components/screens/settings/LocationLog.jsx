import { formatKorean } from "@local-part-time-job/domain";
import { memo } from "react";
import { useLocationUses } from "../../../hooks/account/usePrivacy";
import { useTranslation } from "../../../src/locales/useTranslation";
import { QueryList } from "../../shared";
import { EmptyState, Fact, Panel, Screen, Text } from "../../ui";

const Use = memo(function Use({ item: { purpose, usedAt, uses, shopName } }) {
	const { t } = useTranslation();
	const when = formatKorean(usedAt, "YYYY-MM-DD HH:mm");
	return (
		<Panel gap="xxs">
			<Text variant="label">{t(`privacy.location.purposes.${purpose}`)}</Text>
			<Fact icon="time-outline">
				{uses > 1 ? t("privacy.location.times", { when, uses }) : when}
			</Fact>
			{shopName && (
				<Fact icon="storefront-outline">{t("privacy.location.recipient", { shopName })}</Fact>
			)}
		</Panel>
	);
});

export default function LocationLog() {
	const { t } = useTranslation();
	return (
		<Screen title={t("privacy.location.title")}>
			<QueryList
				query={useLocationUses()}
				row={Use}
				header={
					<Text variant="caption" tone="secondary">
						{t("privacy.location.about")}
					</Text>
				}
				empty={<EmptyState icon="navigate-outline" title={t("privacy.location.none")} />}
			/>
		</Screen>
	);
}
