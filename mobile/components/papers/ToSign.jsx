import { useNavigation } from "@react-navigation/native";
import { useDue } from "../../hooks/papers/usePapers";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Row } from "../ui";

/** Links to the contract that has waited longest for the worker's signature, if there is one. */
export default function ToSign() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [contract] = useDue().toSign;
	if (!contract) return null;
	return (
		<Panel>
			<Row
				icon="create"
				label={t("papers.due.toSign")}
				hint={contract.shopName}
				onPress={() => navigation.navigate("Contract", { id: contract.id })}
			/>
		</Panel>
	);
}
