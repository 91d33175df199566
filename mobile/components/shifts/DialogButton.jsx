import { useState } from "react";
import { Button } from "../ui";

/**
 * A button that opens the dialog returned by `dialog(close)`. `as` replaces the button with another
 * control, such as a Row.
 */
export default function DialogButton({ as: Control = Button, dialog, ...control }) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Control {...control} onPress={() => setOpen(true)} />
			{isOpen && dialog(() => setOpen(false))}
		</>
	);
}
