import { Children } from "react";
import Stack from "./Stack";

/** Lays its children side by side in equal widths, so that the rows of a table line up. */
export default function Columns({ children, ...props }) {
	return (
		<Stack row gap="sm" align="flex-start" {...props}>
			{Children.map(children, (child) => (
				<Stack grow gap="xxs">
					{child}
				</Stack>
			))}
		</Stack>
	);
}
