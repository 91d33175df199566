import { wageFloor } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../../hooks/shared/useConfig";
import { useUser } from "../../../src/stores/useSessionStore";
import { formatWon, today } from "../../../utils/text/format";
import { SwitchField, TextField } from "../../form";
import PostCosts from "../../hiring/PostCosts";
import { Button, Row, Stack } from "../../ui";
import HoursFields from "./HoursFields";
import PostPreview from "./PostPreview";
import WordingNote from "./WordingNote";

/** With no number to share, it leads to where one is added. The editor waits beneath. */
function PhoneSharing({ form }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const phone = useUser()?.phone;
	const label = t("publishing.editor.sharePhone");
	if (!phone)
		return (
			<Row
				label={label}
				hint={t("publishing.editor.noPhoneHint")}
				onPress={() => navigation.navigate("Identity")}
			/>
		);
	return (
		<SwitchField
			form={form}
			name="sharePhone"
			label={label}
			hint={t("publishing.editor.sharePhoneHint", { phone })}
		/>
	);
}

/** The last step, which a template leads straight to. Today's hours are what most often differ. */
export default function PayStep({ editor }) {
	const { t } = useTranslation();
	const { form, values, shop, place } = editor;
	const { rates } = useConfig();
	const toText = () => place.showFaults(["description"]);

	return (
		<>
			<WordingNote values={values}>
				<Button kind="link" label={t("publishing.wording.edit")} onPress={toText} />
			</WordingNote>
			<PostPreview values={values} shop={shop} />
			{values.period === "same_day" && <HoursFields editor={editor} />}
			<Stack row align="flex-start">
				<TextField
					grow
					form={form}
					name="hourlyWage"
					label={t("publishing.editor.hourlyWage")}
					hint={t("publishing.editor.wageHint", {
						wage: formatWon(wageFloor(values, today(), rates)),
					})}
					inputMode="numeric"
				/>
				<TextField
					grow
					form={form}
					name="headcount"
					label={t("posts.field.headcount")}
					inputMode="numeric"
				/>
			</Stack>
			<PhoneSharing form={form} />
			<PostCosts editor={editor} />
		</>
	);
}
