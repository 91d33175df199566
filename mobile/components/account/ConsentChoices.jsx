import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, CheckRow, Panel, Stack } from "../ui";

const DOCUMENTS = { terms: "Terms", privacy: "Privacy" };

/**
 * Korean law requires each consent to be given separately, with its text available to read. `value`
 * lists the purposes that are ticked.
 */
export default function ConsentChoices({ purposes, value, onChange }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const give = (purpose, isGiven) =>
		onChange(purposes.filter((other) => (other === purpose ? isGiven : value.includes(other))));

	return (
		<Panel gap="sm">
			{purposes.length > 1 && (
				<CheckRow
					icon="shield-checkmark-outline"
					label={t("account.consent.all")}
					value={purposes.every((purpose) => value.includes(purpose))}
					onChange={(isGiven) => onChange(isGiven ? purposes : [])}
				/>
			)}
			{purposes.map((purpose) => (
				<CheckRow
					key={purpose}
					tone="secondary"
					label={t(`account.consent.${purpose}`)}
					value={value.includes(purpose)}
					onChange={(isGiven) => give(purpose, isGiven)}
				/>
			))}
			<Stack row wrap gap="xs" justify="center">
				{Object.entries(DOCUMENTS).map(([name, screen]) => (
					<Button
						key={name}
						kind="link"
						icon="document-text-outline"
						label={t(`settings.${name}.title`)}
						onPress={() => navigation.navigate(screen)}
					/>
				))}
			</Stack>
		</Panel>
	);
}
