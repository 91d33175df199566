import { LANGUAGES } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { TEXT_SCALES, THEMES } from "../../src/styles/themes";
import { optionsOf } from "../../utils/text/options";
import { FieldFrame } from "../form";
import { Pills, Text, Tiles } from "../ui";

const SCHEME_ICONS = { dark: "moon", light: "sunny", system: "phone-portrait-outline" };

/** One of the device's preferences, chosen from tiles or pills. */
function Preference({ name, control: Control, options }) {
	const { t } = useTranslation();
	const label = t(`settings.${name}`);
	return (
		<FieldFrame label={label}>
			<Control
				label={label}
				options={options}
				columns={options.length}
				value={usePreferencesStore((preferences) => preferences[name])}
				onChange={(value) => usePreferencesStore.setState({ [name]: value })}
			/>
		</FieldFrame>
	);
}

export default function AppearanceChoices() {
	const { t } = useTranslation();
	const schemes = optionsOf("settings.schemes", Object.keys(SCHEME_ICONS)).map((scheme) => ({
		...scheme,
		icon: SCHEME_ICONS[scheme.value],
	}));
	const { lineHeight } = THEMES.dark.largest.type.heading;
	const sizes = optionsOf("settings.textSizes", Object.keys(TEXT_SCALES)).map((size) => ({
		...size,
		preview: (
			<Text style={{ ...THEMES.dark[size.value].type.heading, lineHeight }}>
				{t("settings.textSample")}
			</Text>
		),
	}));

	return (
		<>
			<Preference
				name="language"
				control={Pills}
				options={optionsOf("settings.languages", LANGUAGES)}
			/>
			<Preference name="scheme" control={Tiles} options={schemes} />
			<Preference name="textSize" control={Tiles} options={sizes} />
		</>
	);
}
