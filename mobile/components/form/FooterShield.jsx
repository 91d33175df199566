import { useIsFocused } from "@react-navigation/native";
import { DoubleTapShield } from "../ui";

/**
 * Goes last in a form's footer. Send or Publish stands just where the button that led to it stood,
 * so it is covered when the screen comes to the front and when the `step` turns.
 */
export default function FooterShield({ step }) {
	return useIsFocused() && <DoubleTapShield key={step} />;
}
