import { makeStyles } from "../../src/styles/theming";
import { Text, View } from "../ui";

/** Shows short `facts` in a line that wraps between them and not within one. Blanks are left out. */
export default function ShortFacts({ facts }) {
	const styles = useStyles();
	return (
		<View style={styles.line}>
			{facts.filter(Boolean).map((fact) => (
				<Text key={fact} variant="caption" tone="secondary">
					{fact}
				</Text>
			))}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	line: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
}));
