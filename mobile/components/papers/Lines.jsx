import { LabelledValue } from "../ui";

/** Draws rows of `{ label, value, hint }`, such as those from utils/text/paperText.js. */
export default function Lines({ rows, minor }) {
	return rows.map((row, index) => <LabelledValue key={index} {...row} minor={minor} />);
}
