import ConfirmHost from "./ConfirmHost";
import DialogFrame from "./DialogFrame";

/**
 * Open for as long as it is mounted: centred, or with `sheet` rising from the bottom edge. It
 * takes a `title`, `onClose`, and buttons as its `footer`.
 */
export default function Dialog(props) {
	return <DialogFrame overlay={<ConfirmHost />} {...props} />;
}
