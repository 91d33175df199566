import { useState } from "react";
import Icon from "./Icon";
import Row from "./Row";

/** Shows a Row, and its `children` beneath it once it is tapped. They are not drawn until then. */
export default function Fold({ children, ...row }) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Row
				{...row}
				aria-expanded={isOpen}
				end={<Icon name={isOpen ? "chevron-up" : "chevron-down"} />}
				onPress={() => setOpen(!isOpen)}
			/>
			{isOpen && children}
		</>
	);
}
