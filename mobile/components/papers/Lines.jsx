import { LabelledValue } from "../ui";

/** Rows of `{ label, value, hint }`, as utils/text/paperText.js gives them. */
export default function Lines({ rows, minor }) {
	return rows.map((row, index) => <LabelledValue key={index} {...row} minor={minor} />);
}
