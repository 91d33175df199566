import { useEffect } from "react";
import { Deferred, Screen, Skeleton } from "../components/ui";
import Offstage from "./Offstage";

const opened = new Set();

/**
 * Opening a screen for the first time also loads its code, which is slow. A skeleton is drawn
 * first, so that the tap gets an immediate response.
 */
function ScreenLayout({ route: { name }, navigation, options, children }) {
	useEffect(() => void opened.add(name), [name]);
	const isFirstScreen = name === navigation.getState().routeNames[0];
	const placeholder = (
		<Screen scroll title={options.title}>
			<Skeleton />
		</Screen>
	);
	return (
		<Offstage>
			<Deferred atOnce={isFirstScreen || opened.has(name)} placeholder={placeholder}>
				{children}
			</Deferred>
		</Offstage>
	);
}

/** The stack and the tab navigators take this as their `screenLayout`. */
export const screenLayout = (props) => <ScreenLayout {...props} />;
