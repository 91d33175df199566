import { useEffect, useEffectEvent, useState } from "react";
import { findPosition } from "../../services/locationService";
import { useTranslation } from "../../src/locales/useTranslation";

/**
 * Backs the "Use my location" button. `find` passes the position to `onFound`, and `problem` says
 * what went wrong. If no fresh position comes, the last known one is used, unless `freshOnly` is
 * set.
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

/**
 * If `wanted`, passes the position to `onFound` once, provided that location is already allowed.
 */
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
