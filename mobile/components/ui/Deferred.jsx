import { startTransition, Suspense, useEffect, useState } from "react";

/**
 * Shows `placeholder` first, then draws its children in slices that let taps and frames through.
 * Lazy children appear as soon as they load, where a bare Suspense would hold them for 300 ms.
 */
export default function Deferred({ placeholder, atOnce = false, children }) {
	const [isDue, setDue] = useState(atOnce);
	useEffect(() => startTransition(() => setDue(true)), []);
	return <Suspense fallback={placeholder}>{isDue ? children : placeholder}</Suspense>;
}
