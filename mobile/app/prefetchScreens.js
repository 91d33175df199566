/** There is nothing to fetch on a phone, whose bundle already holds every screen. */
export function prefetchScreens() {}
