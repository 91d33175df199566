import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { Icon, Tappable, Text, useFieldBox } from "../ui";

/** A field that shows its value as `text` and opens something to change it. */
export default function FieldButton({ label, text, icon, invalid, onPress }) {
	const { t } = useTranslation();
	const field = useFieldBox();
	const styles = useStyles();
	return (
		<Tappable
			label={label}
			aria-valuetext={text}
			onPress={onPress}
			style={[field.box, styles.button, invalid && field.invalid]}
		>
			<Text variant="input" tone={text ? "text" : "muted"} grow>
				{text || t("common.choose")}
			</Text>
			<Icon name={icon} />
		</Tappable>
	);
}

const useStyles = makeStyles(({ space }) => ({
	button: { flexDirection: "row", alignItems: "center", gap: space.sm },
}));
