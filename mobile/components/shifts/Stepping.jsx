import { IconButton, Stack, Text } from "../ui";

/** A period's name between two arrows. `onStep` gets -1 or 1. */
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
