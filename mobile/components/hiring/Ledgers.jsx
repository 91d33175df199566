import { useLedgerExport } from "../../hooks/hiring/useHiring";
import { useTranslation } from "../../src/locales/useTranslation";
import { Icon, Panel, Row } from "../ui";

function Ledger({ name, where }) {
	const { t } = useTranslation();
	const exporting = useLedgerExport(name, where);
	return (
		<Row
			label={t(`hiring.actual.${name}`)}
			end={<Icon name="download-outline" />}
			disabled={exporting.pending}
			onPress={exporting.run}
		/>
	);
}

/** Offers the month's spreadsheets for an accountant. `where` is `{ month, shopId? }`. */
export default function Ledgers({ costs, where }) {
	const { t } = useTranslation();
	if (costs.actualCost === 0) return null;
	return (
		<Panel title={t("hiring.actual.ledgers")} icon="grid" gap="xs">
			{costs.issuedCost > 0 && <Ledger name="wage-ledger" where={where} />}
			<Ledger name="work-hours" where={where} />
		</Panel>
	);
}
