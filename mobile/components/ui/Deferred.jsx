import { startTransition, Suspense, useEffect, useState } from "react";

/**
 * Shows `placeholder` first, then draws its children in a transition, which taps can interrupt.
 * Lazy children appear as soon as they load, whereas a bare Suspense would delay them by 300 ms.
 */
export default function Deferred({ placeholder, atOnce = false, children }) {
	const [isDue, setDue] = useState(atOnce);
	useEffect(() => startTransition(() => setDue(true)), []);
	return <Suspense fallback={placeholder}>{isDue ? children : placeholder}</Suspense>;
}
