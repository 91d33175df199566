import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDue } from "../../hooks/papers/usePapers";
import { Button } from "../ui";

/** Offers a contract for someone who is hired and has been sent none. */
export default function ContractButton({ hire }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const due = useDue().withoutContract.find(({ hireId }) => hireId === hire.id);
	if (!due || due.offeredId) return null;
	const write = () => navigation.navigate("ContractEditor", { hireId: hire.id });
	return <Button grow label={t("papers.contract.write")} onPress={write} />;
}
