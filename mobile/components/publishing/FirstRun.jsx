import { useTranslation } from "../../src/locales/useTranslation";
import { Avatar, Panel, Stack, Text } from "../ui";
import NoShop from "../shops/NoShop";

const STEPS = [
	{ name: "post", icon: "flash", hue: "amber" },
	{ name: "match", icon: "people", hue: "sky" },
	{ name: "hire", icon: "chatbubbles", hue: "green" },
];

/** The dashboard of an owner who has no shop yet: what to do first, and what follows. */
export default function FirstRun() {
	const { t } = useTranslation();
	return (
		<>
			<NoShop />
			<Panel title={t("publishing.firstRun.title")}>
				{STEPS.map(({ name, icon, hue }) => (
					<Stack key={name} row>
						<Avatar icon={icon} hue={hue} />
						<Text grow>{t(`publishing.firstRun.${name}`)}</Text>
					</Stack>
				))}
			</Panel>
		</>
	);
}
