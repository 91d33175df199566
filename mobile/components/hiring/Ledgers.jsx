import { useLedgerExport, useReportExport } from "../../hooks/hiring/useHiring";
import { useTranslation } from "../../src/locales/useTranslation";
import { Icon, Panel, Row } from "../ui";

function Download({ label, exporting }) {
	return (
		<Row
			label={label}
			end={<Icon name="download-outline" />}
			disabled={exporting.pending}
			onPress={exporting.run}
		/>
	);
}

function Ledger({ name, where }) {
	const { t } = useTranslation();
	return <Download label={t(`hiring.actual.${name}`)} exporting={useLedgerExport(name, where)} />;
}

function ByPost({ where: { shopId, month } }) {
	const { t } = useTranslation();
	return <Download label={t("hiring.report.export")} exporting={useReportExport(shopId, month)} />;
}

/**
 * Offers a month's spreadsheets. `where` is `{ month, shopId? }`, and `byPost` adds one shop's
 * figures for each post.
 */
export default function Ledgers({ costs, where, byPost }) {
	const { t } = useTranslation();
	if (costs.actualCost === 0 && !byPost) return null;
	return (
		<Panel title={t("hiring.actual.ledgers")} icon="grid" gap="xs">
			{costs.issuedCost > 0 && <Ledger name="wage-ledger" where={where} />}
			{costs.actualCost > 0 && <Ledger name="work-hours" where={where} />}
			{byPost && <ByPost where={where} />}
		</Panel>
	);
}
