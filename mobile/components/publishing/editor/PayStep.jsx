import { isOneDay, payFieldOf } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../../src/locales/useTranslation";
import { useUser } from "../../../src/stores/useSessionStore";
import { today } from "../../../utils/text/format";
import { SwitchField } from "../../form";
import PostCosts from "../../hiring/PostCosts";
import { Banner, BelowFold, Button, Row } from "../../ui";
import HoursFields from "./HoursFields";
import OneDayFields from "./OneDayFields";
import PayFields from "./PayFields";
import PostPreview from "./PostPreview";
import WordingNote from "./WordingNote";

/**
 * One-day templates say "today" in their text, which is wrong once the owner picks another date.
 */
const SAYS_TODAY = /오늘|\b(today|tonight)\b/i;

/**
 * The switch that shares the owner's phone number. If the owner has none, it opens the screen where
 * one is added, and the editor stays open beneath.
 */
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

/**
 * The last step, to which a template leads directly. For a one-day post it also shows the date and
 * hours, since those most often differ from the template's.
 */
export default function PayStep({ editor }) {
	const { t } = useTranslation();
	const { form, values, shop, place } = editor;
	const editText = (
		<Button
			kind="link"
			label={t("publishing.wording.edit")}
			onPress={() => place.showFaults(["description"])}
		/>
	);
	const isMisdated =
		isOneDay(values) &&
		values.startDate !== today() &&
		SAYS_TODAY.test(`${values.title}\n${values.description}`);

	return (
		<>
			<WordingNote values={values}>{editText}</WordingNote>
			<BelowFold>
				<PostPreview values={values} shop={shop} />
			</BelowFold>
			{isOneDay(values) && (
				<>
					<OneDayFields editor={editor} />
					{isMisdated && (
						<Banner icon="calendar" message={t("publishing.wording.saysToday")}>
							{editText}
						</Banner>
					)}
					<HoursFields editor={editor} />
				</>
			)}
			<PayFields editor={editor} />
			<PhoneSharing form={form} />
			<BelowFold>{values[payFieldOf(values)] && <PostCosts editor={editor} />}</BelowFold>
		</>
	);
}
