import { Stack, Text } from "../ui";

const BULLET = "• ";

/** Draws each line of `text` as a paragraph. A line that starts with a bullet hangs from it. */
export default function Paragraphs({ text, variant }) {
	const look = { variant, tone: "secondary" };
	return (
		<Stack gap="sm">
			{text.split("\n").map((line) =>
				line.startsWith(BULLET) ? (
					<Stack key={line} row gap="sm" align="flex-start">
						<Text aria-hidden {...look}>
							•
						</Text>
						<Text grow {...look}>
							{line.slice(BULLET.length)}
						</Text>
					</Stack>
				) : (
					<Text key={line} {...look}>
						{line}
					</Text>
				),
			)}
		</Stack>
	);
}
