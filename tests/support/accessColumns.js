/**
 * These callers are the first five columns of a row's statuses. `nobody` is a guest. The sixth
 * column is the rightful caller, who is the owner unless the row's `as` names someone else.
 */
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
