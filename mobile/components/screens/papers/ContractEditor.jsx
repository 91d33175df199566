import { clausesOf, underpaymentIn } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useContractDraft, useContractForm } from "../../../hooks/papers/useContracts";
import { useTranslation } from "../../../src/locales/useTranslation";
import { FormScreen } from "../../form";
import Clauses from "../../papers/Clauses";
import ContractFields from "../../papers/ContractFields";
import { QueryScreen } from "../../shared";
import { Banner, Button, Panel, Text } from "../../ui";

const ASKED_IF_BLANK = ["ownerName", "payday"];
const MINOR_FIELDS = ["isUnder18", "guardianName", "hasGuardianPapers", "hasPermit"];

function Editor({ hireId, draft }) {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const [isOpen, setOpen] = useState(false);
	const [missing] = useState(() => {
		const blank = ASKED_IF_BLANK.filter((name) => !draft.answers[name]);
		return blank.includes("ownerName") ? [...blank, "payMethod"] : blank;
	});
	const form = useContractForm(hireId, draft, {
		onDone: ({ id }) => navigation.popTo("Contract", { id }),
		onInvalid: (fields) =>
			fields.some((name) => ![...missing, ...MINOR_FIELDS].includes(name)) && setOpen(true),
	});
	const answers = useWatch({ control: form.control });
	const underpayment = underpaymentIn(draft.facts);
	return (
		<FormScreen
			form={form}
			title={t("papers.contract.write")}
			submitLabel={t("papers.contract.send")}
		>
			{underpayment && (
				<Banner hue="rose" icon="warning" message={underpayment[i18n.language]}>
					<Button
						kind="link"
						label={t("hires.title")}
						onPress={() => navigation.navigate("Hire", { id: hireId })}
					/>
				</Banner>
			)}
			<Panel title={draft.workerName} icon="person">
				<ContractFields form={form} facts={draft.facts} missing={missing} isOpen={isOpen} />
				{!isOpen && (
					<Button kind="quiet" label={t("papers.contract.more")} onPress={() => setOpen(true)} />
				)}
			</Panel>
			<Clauses title={t("papers.contract.title")} clauses={clausesOf(draft.facts, answers)} />
			<Text variant="caption" tone="secondary">
				{t("papers.contract.responsibility")}
			</Text>
		</FormScreen>
	);
}

export default function ContractEditor({ route }) {
	const { t } = useTranslation();
	const { hireId } = route.params;
	return (
		<QueryScreen query={useContractDraft(hireId)} title={t("papers.contract.write")}>
			{(draft) => <Editor key={hireId} hireId={hireId} draft={draft} />}
		</QueryScreen>
	);
}
