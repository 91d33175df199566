import { IconButton, Stack, Text } from "../ui";

/** Shows the name of a week or month between two arrows. `onStep` is called with -1 or 1. */
export default function Stepping({ title, backLabel, nextLabel, onStep }) {
	return (
		<Stack row gap="xs">
			<IconButton icon="chevron-back" label={backLabel} onPress={() => onStep(-1)} />
			<Stack grow>
				<Text variant="label" center>
					{title}
				</Text>
			</Stack>
			<IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
		</Stack>
	);
}
