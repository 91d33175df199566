import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatMonths, formatWeekdays } from "../../utils/text/format";
import { certificateName } from "../../utils/text/peopleText";
import { Badge, Stack, Text, View } from "../ui";

const LOOKS = {
	met: { hue: "green", icon: "checkmark-circle" },
	missing: { hue: "rose", icon: "close-circle" },
	unknown: { hue: "slate", icon: "help-circle" },
};

function nameOf(t, { kind, value, state, preferred }) {
	switch (kind) {
		case "category":
			return state === "missing" ? t("people.fit.otherCategory") : t(`trade.category.${value}`);
		case "days":
			return t("people.fit.days", { days: formatWeekdays(value) });
		case "experience":
			return t("people.fit.experience", { span: formatMonths(value) });
		case "certificate":
			return preferred
				? t("people.fit.preferred", { name: certificateName(value) })
				: certificateName(value);
		default:
			return value ? t(`trade.${kind}.${value}`) : t(`people.fit.${kind}`);
	}
}

/** Lists a post's requirements, each marked as met, missing or unknown, beneath a tally of them. */
export default function FitChecklist({ fit }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const tally = Object.keys(LOOKS).flatMap((state) => {
		const { length } = fit.filter((item) => item.state === state);
		return length > 0 ? `${t(`people.fit.${state}`)} ${length}` : [];
	});

	return (
		<Stack gap="xs">
			<Text variant="tiny" tone="secondary">
				{tally.join(" · ")}
			</Text>
			<Stack row wrap gap="xs" role="list" aria-label={t("people.fit.title")}>
				{fit.map((item) => {
					const name = nameOf(t, item);
					// A requirement that is only preferred is shown in grey, not red, when it is not met.
					const hue = item.preferred && item.state !== "met" ? "slate" : LOOKS[item.state].hue;
					return (
						<View
							key={`${item.kind} ${item.value}`}
							accessible
							role="listitem"
							aria-label={`${name}: ${t(`people.fit.${item.state}`)}`}
							style={styles.item}
						>
							<Badge label={name} hue={hue} icon={LOOKS[item.state].icon} />
						</View>
					);
				})}
			</Stack>
		</Stack>
	);
}

const useStyles = makeStyles(() => ({ item: { maxWidth: "100%" } }));
