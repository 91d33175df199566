import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { findPosition } from "../../services/locationService";

/**
 * "Use my location" in a form: `find` gives a point to `onFound`, and `problem` says what failed.
 * The last known point stands in for a fix that does not come, unless it must be `freshOnly`.
 */
export function useMyPosition(onFound, { freshOnly = false } = {}) {
	const { t } = useTranslation();
	const [pending, setPending] = useState(false);
	const [problem, setProblem] = useState(null);

	async function find() {
		setPending(true);
		const { status, point } = await findPosition({ ask: true });
		setPending(false);
		const isUsable = point && (status === "found" || !freshOnly);
		if (isUsable) onFound(point);
		if (status === "found") return setProblem(null);
		if (status !== "noFix") return setProblem({ isDenied: true });
		setProblem({ message: t(isUsable ? "map.picker.usedLastKnown" : "map.origin.noFix") });
	}
	return { find, pending, problem };
}

/** Gives `onFound` the position once, if it is `wanted` and location is already allowed. */
export function usePositionOnOpening(onFound, wanted) {
	const report = useEffectEvent(onFound);
	useEffect(() => {
		if (!wanted) return undefined;
		let isOpen = true;
		findPosition({ ask: false }).then(({ point }) => point && isOpen && report(point));
		return () => {
			isOpen = false;
		};
	}, [wanted]);
}
