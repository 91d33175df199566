import { useNavigation } from "@react-navigation/native";
import { useDownload } from "../../hooks/account/usePrivacy";
import { useTranslation } from "../../src/locales/useTranslation";
import { Panel, Row } from "../ui";

const PAGES = [
	{ to: "Terms", icon: "document-text-outline", title: "settings.terms.title" },
	{ to: "Privacy", icon: "shield-checkmark-outline", title: "settings.privacy.title" },
	{ to: "Consents", icon: "checkmark-circle-outline", title: "privacy.consents.title" },
	{ to: "LocationLog", icon: "navigate-outline", title: "privacy.location.title" },
];

export default function PrivacyRows() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const download = useDownload();
	return (
		<Panel gap="xs">
			{PAGES.map(({ to, icon, title }) => (
				<Row key={to} icon={icon} label={t(title)} onPress={() => navigation.navigate(to)} />
			))}
			<Row
				icon="download-outline"
				label={t("privacy.download.title")}
				hint={download.pending && t("privacy.download.pending")}
				end={null}
				onPress={download.run}
			/>
		</Panel>
	);
}
