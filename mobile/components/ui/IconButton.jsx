import { makeStyles } from "../../src/styles/theming";
import CountBadge from "./CountBadge";
import { View } from "./host";
import Icon from "./Icon";
import { memoControl } from "./memoControl";
import Tappable from "./Tappable";

function IconButton({ icon, label, tone = "text", count, filled, ...props }) {
	const styles = useStyles();
	return (
		<Tappable label={label} style={[styles.button, filled && styles.filled]} {...props}>
			<Icon name={icon} size="lg" tone={tone} />
			{count > 0 && (
				<View style={styles.count}>
					<CountBadge count={count} />
				</View>
			)}
		</Tappable>
	);
}

export default memoControl(IconButton);

const useStyles = makeStyles(({ colors, radius, size }) => ({
	button: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
	filled: { backgroundColor: colors.card, borderWidth: size.hairline, borderColor: colors.border },
	count: { position: "absolute", top: 0, right: 0 },
}));
