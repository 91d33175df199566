import { View } from "./host";

/** A FlatList's `CellRendererComponent`, which draws each cell with the app's own lighter view. */
export default function ListCell({ style, onLayout, onFocusCapture, children }) {
	return <View {...{ style, onLayout, onFocusCapture, children }} />;
}
