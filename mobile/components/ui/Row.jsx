import { makeStyles } from "../../src/styles/theming";
import Icon from "./Icon";
import Stack from "./Stack";
import Tappable from "./Tappable";
import Text from "./Text";

/** A tappable line in a panel: icon, label and hint, then `end` or a chevron. */
export default function Row({
	icon,
	label,
	hint,
	tone,
	end = <Icon name="chevron-forward" />,
	...props
}) {
	const styles = useStyles();
	return (
		<Tappable label={label} style={styles.row} {...props}>
			{icon && <Icon name={icon} size="lg" tone={tone ?? "accent"} />}
			<Stack grow gap="xxs">
				<Text variant="label" tone={tone}>
					{label}
				</Text>
				{hint ? (
					<Text variant="caption" tone="secondary">
						{hint}
					</Text>
				) : null}
			</Stack>
			{end}
		</Tappable>
	);
}

const useStyles = makeStyles(({ space }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: space.md },
}));
