import ConfirmHost from "./ConfirmHost";
import DialogFrame from "./DialogFrame";

/**
 * A dialog is open for as long as it is mounted. It is centred, or with `sheet` sits on the bottom
 * edge. It takes a `title`, an `onClose` handler and buttons as its `footer`.
 */
export default function Dialog(props) {
	return <DialogFrame overlay={<ConfirmHost />} {...props} />;
}
