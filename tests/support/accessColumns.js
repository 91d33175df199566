/** The columns of statuses, of which `nobody` is a guest. One more follows, for the rightful caller: the owner, or the row's `as`. */
export const OUTSIDERS = ["nobody", "stranger", "blocked", "seekerOnly", "ownerOnly"];

export const everyone = (ok) => [ok, ok, ok, ok, ok, ok];
export const guestsToo = (ok) => [ok, ok, 404, ok, ok, ok];
export const signedIn = (ok) => [401, ok, ok, ok, ok, ok];
export const unblocked = (ok, refused = 404) => [401, ok, refused, ok, ok, ok];
export const anyOwner = (ok) => [401, ok, ok, 403, ok, ok];
export const anySeeker = (ok) => [401, ok, ok, ok, 403, ok];
export const holder = (ok) => [401, 404, 404, 404, 404, ok];
export const holderAsOwner = (ok) => [401, 404, 404, 403, 404, ok];
export const parties = (ok, onceBlocked) => [401, 404, onceBlocked, 404, 404, ok];
