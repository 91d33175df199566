import { useNavigation } from "@react-navigation/native";
import { useDue } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";

/** Prompts the owner to write a contract for a worker who has not been sent one yet. */
export default function ContractButton({ hire }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const due = useDue().withoutContract.find(({ hireId }) => hireId === hire.id);
	if (!due || due.offeredId) return null;
	const write = () => navigation.navigate("ContractEditor", { hireId: hire.id });
	return <Button grow label={t("papers.contract.write")} onPress={write} />;
}
