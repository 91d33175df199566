import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findPosition } from "../../services/locationService";

/** "Use my location" in a form: `find` gives a point to `onFound`, and `problem` says what failed. */
export function useMyPosition(onFound) {
	const { t } = useTranslation();
	const [pending, setPending] = useState(false);
	const [problem, setProblem] = useState(null);

	async function find() {
		setPending(true);
		const { status, point } = await findPosition({ ask: true });
		setPending(false);
		if (point) onFound(point);
		if (status === "found") return setProblem(null);
		if (status !== "noFix") return setProblem({ isDenied: true });
		setProblem({ message: t(point ? "map.picker.usedLastKnown" : "map.origin.noFix") });
	}
	return { find, pending, problem };
}
