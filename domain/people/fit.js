// The fit checklist is only information, and never stops anyone from applying. A requirement is
// "missing" only if what the seeker has said falls short of it; where nothing was said on the
// subject it is "unknown".
import { namesHealthCertificate, recogniseCertificate } from "../trade/certificateNames.js";
import { healthCertificateValid } from "./qualifications.js";
import { totalMonths } from "./resume.js";

/** Any Korean driving licence also allows a moped. */
const LICENCES_COVERING = {
	moped: ["moped", "motorcycle", "car"],
	motorcycle: ["motorcycle"],
	car: ["car"],
};

const stateOf = (isMet) => (isMet === null ? "unknown" : isMet ? "met" : "missing");

const holdsAny = (held, wanted) =>
	held.length === 0 ? null : wanted.some((item) => held.includes(item));

const both = (fromProfile = [], fromResume = []) => [...fromProfile, ...fromResume];

function isInCategory(category, profile, experiences) {
	const known = both(
		profile?.categories,
		experiences.flatMap((entry) => entry.category ?? []),
	);
	return holdsAny(known, [category]);
}

/**
 * A profile and a resume describe the same working life, so the larger figure counts and the two
 * are not added up.
 */
function hasExperience({ category, minExperienceMonths: wanted }, profile, experiences) {
	const declared = profile?.experienceMonths[category];
	const inTrade = totalMonths(experiences.filter((entry) => entry.category === category));
	if (Math.max(declared ?? 0, inTrade) >= wanted) return true;
	const unsorted = totalMonths(experiences.filter((entry) => !entry.category));
	const saidNothing = declared === undefined && experiences.length === 0;
	return saidNothing || inTrade + unsorted >= wanted ? null : false;
}

const hasDays = (weekdays, available = []) =>
	available.length === 0 ? null : weekdays.every((day) => available.includes(day));

/**
 * Each of a post's requirements as `{ kind, value?, preferred?, state }`, judged from whichever
 * of `profile` and `resume` the reader may see.
 */
export function fitChecklist(post, { profile, resume, confirmsAdult }, today) {
	const experiences = resume?.experiences ?? [];
	const named = both(profile?.certificates, resume?.certifications);
	const certificates = named
		.filter((name) => !namesHealthCertificate(name))
		.map(recogniseCertificate);
	const items = [];
	const add = (kind, value, isMet, more) =>
		items.push({ kind, value, state: stateOf(isMet), ...more });

	add("category", post.category, isInCategory(post.category, profile, experiences));
	if (post.specialty)
		add("specialty", post.specialty, holdsAny(both(profile?.specialties), [post.specialty]));
	add("days", post.weekdays, hasDays(post.weekdays, profile?.availableDays));
	if (post.minExperienceMonths > 0)
		add("experience", post.minExperienceMonths, hasExperience(post, profile, experiences));
	for (const wanted of post.requiredCertificates)
		add("certificate", wanted, holdsAny(certificates, [wanted]));
	if (post.healthCertificateRequired) {
		const dates = [profile?.healthCertificateExpiresOn, resume?.healthCertificateExpiresOn];
		const isValid = healthCertificateValid(dates.filter(Boolean).sort().at(-1), today);
		// If the seeker names a health certificate but gives no date, it counts as held, like any other
		// certificate.
		add("health", undefined, isValid ?? (named.some(namesHealthCertificate) || null));
	}
	if (post.licence) {
		const held = both(profile?.licences, resume?.licences);
		add("licence", post.licence, holdsAny(held, LICENCES_COVERING[post.licence]));
	}
	if (post.vehicle && post.vehicle !== "on_foot" && !post.vehicleProvided) {
		const held = both(profile?.vehicles, resume?.vehicles);
		add("vehicle", post.vehicle, holdsAny(held, [post.vehicle]));
	}
	// No profile or resume records insurance, so it stays on the list as something to ask.
	if (post.insuranceRequired) add("insurance", undefined, null);
	if (post.adultsOnly) add("adult", undefined, confirmsAdult || null);
	for (const wanted of post.preferredCertificates) {
		if (post.requiredCertificates.includes(wanted)) continue;
		add("certificate", wanted, holdsAny(certificates, [wanted]), { preferred: true });
	}
	return items;
}

/**
 * The fields of a `profile` and of a `resume` that the checklist of this post reads. Unless it reads
 * the `monthsWorked`, it needs only the category of each of the resume's experiences.
 */
export function fieldsChecked(post) {
	const asksCertificates =
		post.healthCertificateRequired ||
		post.requiredCertificates.length + post.preferredCertificates.length > 0;
	const monthsWorked = post.minExperienceMonths > 0;
	const inBoth = [
		post.healthCertificateRequired && "healthCertificateExpiresOn",
		post.licence && "licences",
		post.vehicle && "vehicles",
	];
	const profile = [
		"categories",
		"availableDays",
		post.specialty && "specialties",
		monthsWorked && "experienceMonths",
		asksCertificates && "certificates",
	];
	const resume = ["experiences", asksCertificates && "certifications"];
	return {
		profile: [...profile, ...inBoth].filter(Boolean),
		resume: [...resume, ...inBoth].filter(Boolean),
		monthsWorked,
	};
}

const POINTS = { met: 100, unknown: 0, missing: -100 };

/**
 * Gives a number for sorting, which is higher for a better fit. It counts the requirements met less
 * those missing, and the preferred certificates only break ties.
 */
export const fitRank = (checklist) =>
	checklist.reduce(
		(rank, { state, preferred }) => rank + (preferred ? Number(state === "met") : POINTS[state]),
		0,
	);
