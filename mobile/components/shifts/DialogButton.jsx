import { useState } from "react";
import { Button } from "../ui";

/** A button, or a control given `as`, that opens `dialog(close)`. */
export default function DialogButton({ as: Control = Button, dialog, ...control }) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Control {...control} onPress={() => setOpen(true)} />
			{isOpen && dialog(() => setOpen(false))}
		</>
	);
}
