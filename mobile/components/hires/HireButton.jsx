import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button } from "../ui";

/** Opens a hire's own screen. */
export default function HireButton({ hire, kind }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const open = () => navigation.navigate("Hire", { id: hire.id }, { pop: true });
	return <Button grow kind={kind} label={t("hires.title")} onPress={open} />;
}
