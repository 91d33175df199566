import { useEffect } from "react";
import { Deferred, Screen, Skeleton } from "../components/ui";
import Offstage from "./Offstage";

const opened = new Set();

/** A screen's first opening also loads its code, so the tap is answered before that starts. */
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

/** What both navigators put around each screen. */
export const screenLayout = (props) => <ScreenLayout {...props} />;
