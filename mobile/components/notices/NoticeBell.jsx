import { useNavigation } from "@react-navigation/native";
import { useUnreadNotices } from "../../hooks/notices/useNotices";
import { useTranslation } from "../../src/locales/useTranslation";
import { IconButton } from "../ui";

export default function NoticeBell() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { count } = useUnreadNotices();
	return (
		<IconButton
			icon="notifications-outline"
			label={count > 0 ? t("notices.bell", { unread: count }) : t("notices.title")}
			count={count}
			onPress={() => navigation.navigate("Notices")}
		/>
	);
}
