import { parsePoint } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { FieldFrame } from "../form";
import { Input } from "../ui";

/** Takes coordinates that were copied from a map app, and gives the point to `onFound`. */
export default function PastedPoint({ onFound }) {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const label = t("map.picker.paste");
	const isUnread = text.trim() !== "" && !parsePoint(text);

	function read(typed) {
		setText(typed);
		const point = parsePoint(typed);
		if (point) onFound(point);
	}
	return (
		<FieldFrame
			label={label}
			error={isUnread ? { message: t("map.picker.notCoordinates") } : undefined}
		>
			<Input
				label={label}
				value={text}
				onChangeText={read}
				invalid={isUnread}
				placeholder="37.4979, 127.0276"
				autoCapitalize="none"
				autoCorrect={false}
			/>
		</FieldFrame>
	);
}
