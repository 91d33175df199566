// React Native for Web runs a dozen hooks for each view and wraps each text in three providers, to
// support gestures and measuring that few of them use. These twins draw the same thing as a single
// element. Their base styles are in public/index.html.
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { StyleSheet, Text as FullText } from "react-native";
import { unstable_createElement as createElement } from "react-native-web";

const newEntry = () => ({ next: new WeakMap(), looks: {} });
const root = newEntry();

function entryFor(entry, style) {
	if (!style) return entry;
	if (Array.isArray(style)) return style.reduce(entryFor, entry);
	if (!entry.next.has(style)) entry.next.set(style, newEntry());
	return entry.next.get(style);
}

/** Gives the DOM's `className` and `style`, which are worked out once for each list of styles. */
function lookOf(base, style) {
	const { looks } = entryFor(root, style);
	if (looks[base]) return looks[base];
	const { className = "", style: inline } = createElement("div", { style }).props;
	return (looks[base] = { className: `${base} ${className}`, style: inline });
}

/** The library would measure every ancestor too, for a position on the page that nothing uses. */
function MeasuredView({ onLayout, ...props }) {
	const element = useRef(null);
	const report = useEffectEvent(() => {
		const {
			offsetLeft: x,
			offsetTop: y,
			offsetWidth: width,
			offsetHeight: height,
		} = element.current;
		onLayout({ nativeEvent: { layout: { x, y, width, height } } });
	});
	useLayoutEffect(() => {
		const observer = new ResizeObserver(() => report());
		observer.observe(element.current);
		return () => observer.disconnect();
	}, []);
	return <View {...props} ref={element} />;
}

export function View(props) {
	if (props.onLayout) return <MeasuredView {...props} />;
	const { style, testID, accessible, collapsable, onLayout, ...rest } = props;
	return <div {...rest} {...lookOf("view", style)} data-testid={testID} />;
}

const clamps = {};
const clampTo = (lines) =>
	(clamps[lines] ??= StyleSheet.create({ clamp: { WebkitLineClamp: lines } }).clamp);

export function HostText(props) {
	if (props.href) return <FullText {...props} />;
	const { style, testID, numberOfLines: lines, role, children } = props;
	const Tag = role === "heading" ? "h1" : "div";
	const look =
		lines > 1
			? lookOf("text lines", [style, clampTo(lines)])
			: lookOf(lines ? "text line" : "text", style);
	return (
		<Tag
			dir="auto"
			role={role}
			aria-hidden={props["aria-hidden"]}
			className={look.className}
			style={look.style}
			data-testid={testID}
		>
			{children}
		</Tag>
	);
}

/** CSS dims the button while it is pressed, so a press draws nothing again. */
export function Pressable({ style, testID, onPress, accessibilityHint, ...rest }) {
	return (
		<button
			type="button"
			{...rest}
			{...lookOf("view button", style({ pressed: false }))}
			data-testid={testID}
			onClick={(event) => {
				event.stopPropagation();
				onPress();
			}}
		/>
	);
}
