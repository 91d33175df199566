import { useNavigation } from "@react-navigation/native";
import { useSide } from "../../../hooks/hires/useHires";
import { useSignatureForm } from "../../../hooks/papers/useContracts";
import { usePaper } from "../../../hooks/papers/usePapers";
import { useTranslation } from "../../../src/locales/useTranslation";
import { contractPage } from "../../../utils/text/paperPages";
import { contractStage, signatureRows } from "../../../utils/text/paperText";
import { FormScreen } from "../../form";
import Clauses from "../../papers/Clauses";
import Lines from "../../papers/Lines";
import PrintButtons from "../../papers/PrintButtons";
import SignatureFields from "../../papers/SignatureFields";
import StageBadge from "../../papers/StageBadge";
import { LastUpdated, QueryScreen } from "../../shared";
import { Banner, Button, Panel, Screen, Stack, Text } from "../../ui";

/** The hash is split into groups, since it has no spaces at which a line could break. */
const inGroups = (hash) => hash.match(/.{8}/g).join(" ");

function Signing({ contract, children, ...screen }) {
	const { t } = useTranslation();
	const form = useSignatureForm(contract.id);
	return (
		<FormScreen form={form} submitLabel={t("papers.contract.sign")} {...screen}>
			<Banner message={t("papers.contract.readFirst")} />
			{children}
			<SignatureFields form={form} />
		</FormScreen>
	);
}

function ContractScreen({ contract, query }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { hireId, shopName, workerName, status, hash, version } = contract;
	const isOwner = useSide(contract) === "owner";
	const screen = {
		title: t("papers.contract.title"),
		actions: (
			<PrintButtons
				page={() => contractPage(contract)}
				name={`contract-${contract.firstDay}-${version}`}
			/>
		),
	};
	const text = (
		<>
			<LastUpdated query={query} />
			<Stack row wrap gap="sm">
				<StageBadge stage={contractStage(contract)} />
				{version > 1 && (
					<Text variant="caption" tone="secondary">
						{t("papers.contract.version", { version })}
					</Text>
				)}
			</Stack>
			<Clauses title={`${shopName} · ${workerName}`} clauses={contract.clauses} />
		</>
	);
	if (!isOwner && status === "offered")
		return (
			<Signing contract={contract} {...screen}>
				{text}
			</Signing>
		);
	return (
		<Screen scroll {...screen}>
			{text}
			<Panel title={t("papers.contract.signatures")} icon="create">
				<Lines rows={signatureRows(contract)} />
				{hash && (
					<Text selectable variant="tiny" tone="muted">
						{t("papers.contract.hash")} {inGroups(hash)}
					</Text>
				)}
			</Panel>
			{isOwner && (
				<Button
					kind="quiet"
					label={t("papers.contract.rewrite")}
					onPress={() => navigation.navigate("ContractEditor", { hireId })}
				/>
			)}
		</Screen>
	);
}

export default function Contract({ route }) {
	const { t } = useTranslation();
	const query = usePaper("contracts", route.params.id);
	return (
		<QueryScreen query={query} title={t("papers.contract.title")}>
			{(contract) => <ContractScreen key={contract.id} contract={contract} query={query} />}
		</QueryScreen>
	);
}
