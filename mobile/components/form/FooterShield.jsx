import { useIsFocused } from "@react-navigation/native";
import { DoubleTapShield } from "../ui";

/**
 * Put this last in a form's footer. The Send or Publish button appears just where the button that
 * led to it was, so a double tap could submit the form. This covers the footer for a moment
 * whenever the screen comes to the front or the `step` changes.
 */
export default function FooterShield({ step }) {
	return useIsFocused() && <DoubleTapShield key={step} />;
}
