import { CONSENTS } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldFrame } from "../form";
import { Button, CheckRow, Panel, Stack } from "../ui";

const DOCUMENTS = { terms: "Terms", privacy: "Privacy" };

/** Korean law wants each consent given apart, with its text at hand. */
export default function ConsentField({ form }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { field, fieldState } = useController({ control: form.control, name: "consents" });
	const give = (consent, isGiven) =>
		field.onChange(
			CONSENTS.filter((other) => (other === consent ? isGiven : field.value.includes(other))),
		);

	return (
		<FieldFrame error={fieldState.error}>
			<Panel gap="xs">
				<CheckRow
					icon="shield-checkmark-outline"
					label={t("account.consent.all")}
					value={field.value.length === CONSENTS.length}
					onChange={(isGiven) => field.onChange(isGiven ? CONSENTS : [])}
				/>
				{CONSENTS.map((consent) => (
					<CheckRow
						key={consent}
						tone="secondary"
						label={t(`account.consent.${consent}`)}
						value={field.value.includes(consent)}
						onChange={(isGiven) => give(consent, isGiven)}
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
		</FieldFrame>
	);
}
