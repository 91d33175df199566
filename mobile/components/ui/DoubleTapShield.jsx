import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { View } from "./host";

const DOUBLE_TAP_MS = 400;

/**
 * Covers the buttons that come before it for a moment after they appear. The second half of a
 * double tap was aimed at whatever stood there earlier, and must not land on them.
 */
export default function DoubleTapShield({ testID = "shield" }) {
	const [isUp, setUp] = useState(true);
	useEffect(() => {
		const timer = setTimeout(setUp, DOUBLE_TAP_MS, false);
		return () => clearTimeout(timer);
	}, []);
	return isUp ? <View testID={testID} collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
