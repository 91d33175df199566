import { IconButton, Stack, Text } from "../ui";

/** Shows the name of a week or month between two arrows. `onStep` is called with -1 or 1. */
export default function ArrowStepper({ title, backLabel, nextLabel, onStep }) {
	return (
		<Stack row gap="xs">
			<IconButton filled icon="chevron-back" label={backLabel} onPress={() => onStep(-1)} />
			<Text variant="heading" center grow>
				{title}
			</Text>
			<IconButton filled icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
		</Stack>
	);
}
