// What the server and the app may use. Each export is named, because the app's bundler then runs a
// file only when one of its names is first used. `export *` would run all of them at launch.
export {
	CONSENTS,
	DISPLAY_NAME_MAX,
	RECOVERY_ALPHABET,
	RECOVERY_CODE_LENGTH,
	ROLES,
	accountRecord,
	loginId,
	passwordChangeForm,
	passwordChangeSchema,
	passwordProofSchema,
	recoveryForm,
	recoverySchema,
	signInSchema,
	signUpForm,
} from "./accounts.js";
export {
	APPOINTMENT_PLACE_MAX,
	MAX_MESSAGE_LENGTH,
	REMINDER_LEAD_MS,
	answersTo,
	appointmentAnswer,
	appointmentKindsIn,
	appointmentSchema,
	isStanding,
	joinSchema,
	messageBody,
	messagesQuery,
	readSchema,
	sendSchema,
	threadContextSchema,
} from "./chat.js";
export {
	CONSENT_VERSIONS,
	consentSchema,
	consentTo,
	currentVersion,
	lackingConsent,
} from "./consents.js";
export {
	DEFAULT_RADIUS_KM,
	EARTH_RADIUS_M,
	RADII_KM,
	coarsePoint,
	distanceBetween,
	formatDistance,
	pointFrom,
	spanInDegrees,
} from "./distance.js";
export { keepsPay, undone, withLastDay, withStretch, withTerms } from "./hires/changes.js";
export { firstShiftDay } from "./hires/firstShift.js";
export {
	HIRE_STATUSES,
	agreedLastDay,
	earliestFirstDay,
	hireEndsAt,
	hireStatusAt,
	lastDayChangesOf,
	mayCancel,
	periodsOf,
	presentTerms,
	proposedStretch,
	termsOn,
} from "./hires/hire.js";
export {
	APPLICANT_STANDINGS,
	STANDINGS,
	applicantCardsQuery,
	applicantParams,
	applicantScope,
	applicationDecision,
	decisionSchema,
	hireChange,
	hireDetails,
	hiresQuery,
	offerChange,
	standingsQuery,
	termsChange,
	withdrawalSchema,
} from "./hires/schemas.js";
export { InvalidInput, LANGUAGES, check, problem, tryCheck } from "./input/check.js";
export {
	calendarDate,
	clockTime,
	flag,
	freeText,
	id,
	idParams,
	latitude,
	longitude,
	optional,
	phoneNumber,
	requiredText,
	setOf,
	weekdaySet,
	wholeNumber,
	won,
} from "./input/fields.js";
export { MAN, groupDigits, parseWon, spellWon } from "./input/money.js";
export { areaQuery, nearbyQuery, pageQuery, radiusField } from "./input/paging.js";
export { parsePoint } from "./input/point.js";
export { textLength, withoutPhoneNumbers } from "./input/text.js";
export { HAN_RIVER, LANDMARKS, nearestLandmark } from "./landmarks.js";
export { secretsIn, withoutSecrets } from "./listings/confidential.js";
export {
	buyerFigures,
	compareWithOthers,
	isSumPartial,
	premisesFigures,
	toPyeong,
} from "./listings/figures.js";
export {
	besideVisibleFields,
	listingAsTyped,
	listingChanges,
	listingFilterForm,
	listingForm,
	rebaseListingDraft,
	typedTransferPrice,
} from "./listings/form.js";
export {
	BUILDING_USES,
	BUYER_CHECKS,
	CONFIRM_LISTING_AFTER_MS,
	DEAL_TYPES,
	FITTINGS,
	LANDLORD_CONSENTS,
	LISTING_MOVES,
	LISTING_STATUSES,
	MAX_LISTING_DESCRIPTION,
	MAX_LISTING_PHOTOS,
	MAX_LISTING_TITLE,
	MOST_COMPARED,
	isConfirmationDue,
	listingChange,
	listingRecord,
} from "./listings/listing.js";
export {
	DEPOSIT_THRESHOLDS,
	LEASE_REGIONS,
	isWithinThreshold,
	regionAfterMove,
	regionOfAddress,
} from "./listings/regions.js";
export {
	LISTING_RADII_KM,
	NATIONWIDE_KM,
	listingPinsQuery,
	listingSearchQuery,
} from "./listings/search.js";
export { compareTerms, unusualFigures } from "./listings/terms.js";
export {
	AREA_UNITS,
	convertTypedArea,
	readArea,
	readFloors,
	readManwon,
	readProfit,
} from "./listings/typed.js";
export {
	NOTICE_KINDS,
	NOTICE_TOPICS,
	NO_SWITCH,
	deviceTokenSchema,
	noticeSelection,
} from "./notices/index.js";
export { clausesOf } from "./papers/clauses.js";
export {
	MONTH_END,
	PAY_METHODS,
	SHOP_ANSWERS,
	contractFacts,
	contractOffer,
	contractSchema,
	hasNightWork,
	papersQuery,
	signatureSchema,
	signedText,
	underpaymentIn,
} from "./papers/contract.js";
export {
	daysOfMonth,
	figuresWith,
	isAboutEarlyMinutes,
	partsOfMonth,
	standingOptions,
	unpaidWork,
} from "./papers/payslip.js";
export {
	MOST_ALLOWANCES,
	OWNER_PREMIUMS,
	PAYSLIPS_AT_ONCE,
	TAX_PERCENTS,
	WORKER_PREMIUMS,
	payslipBatch,
	payslipDraftQuery,
	payslipMarks,
	payslipOptions,
	payslipSchema,
	shopsMonthQuery,
} from "./papers/payslipInput.js";
export {
	DAYS_TO_SETTLE,
	settledThrough,
	stretchesWithin,
	usualPayDate,
	workIn,
} from "./papers/periods.js";
export {
	BUDGET_MONTHS,
	budgetOverrun,
	budgetRecord,
	commitmentsQuery,
	firstMonthOverBudget,
	hireParams,
	lastDaySchema,
	reportQuery,
} from "./pay/budget.js";
export {
	CANDIDATE_NOTE_LENGTH,
	MAX_SAVED_CANDIDATES,
	savedCandidateSchema,
} from "./pay/candidates.js";
export { durunuriSaving } from "./pay/durunuri.js";
export { COST_GROUPS, estimateCost } from "./pay/estimate.js";
export { expectedPay, firstDayLeft } from "./pay/expectedPay.js";
export { costOfHire, costOfPlaces, hasFiveStaffOn } from "./pay/hireCost.js";
export { insurancePremiums } from "./pay/insurance.js";
export { isAgencyRider } from "./pay/job.js";
export {
	GOING_RATE_NEEDS,
	LEAST_SHOWN_REACH,
	goingRateQuery,
	reachQuery,
	wageStanding,
} from "./pay/market.js";
export { addMonths, datesFrom, earliest, endOfMonth, latest, monthOf } from "./pay/months.js";
export { planFromToday, planSchema, postFieldsOf, workingWeekdays } from "./pay/plan.js";
export { hourlyWageWithin, lawfulPayAt } from "./pay/quotedPay.js";
export { RATES } from "./pay/rateTable.js";
export { changeRates, rateChanges, rateOn, wageFloor } from "./pay/rates.js";
export { leastBreakMinutes, shiftPay, splitShift } from "./pay/shift.js";
export { dayLabourTax, monthlyIncomeTax } from "./pay/tax.js";
export { mayRestOn, usualWeeklyHoliday, weeklyHolidayPay } from "./pay/weeklyHoliday.js";
export { termsAsPaid, workOfHire } from "./pay/work/ofHire.js";
export { payForWork, workingOfPay } from "./pay/work/pay.js";
export { payslipFigures } from "./pay/work/payslip.js";
export { thresholdsNear } from "./pay/work/thresholds.js";
export { shareInMonth, sumOf } from "./pay/work/withholding.js";
export {
	APPLICANT_ORDERS,
	APPLICATION_STATUSES,
	acceptSchemaFor,
	applicantsQuery,
	applySchema,
	applySchemaFor,
	canMoveApplication,
} from "./people/application.js";
export { fieldsChecked, fitChecklist, fitRank } from "./people/fit.js";
export {
	LOWEST_SHOWN_SCORE,
	RECOMMENDATION_COUNT,
	SCORE_WEIGHTS,
	scoreMatch,
} from "./people/matching.js";
export { OFFER_LIFETIME_MS, offerSchema, offeredMarksQuery, offersQuery } from "./people/offer.js";
export { detailsWithin, profileRecord, talentQuery, tradeChoicesOf } from "./people/profile.js";
export {
	HEALTH_REMINDER_DAYS,
	typedCertificate,
	withoutHealthDate,
} from "./people/qualifications.js";
export { QUICK_EXPERIENCE_MONTHS, applyFormFor, quickResume } from "./people/quickResume.js";
export { MAX_EXPERIENCES, MAX_RESUMES, resumeRecord, totalMonths } from "./people/resume.js";
export { CHANGEABLE_TERMS, COPIED_FIELDS, changedTerms, copyOfPost } from "./people/terms.js";
export {
	PHOTO_MAX_BYTES,
	PHOTO_MAX_SIDE,
	UNUSED_PHOTO_KEPT_MS,
	photoUploadSchema,
} from "./photos.js";
export { foldText, keywordsOf } from "./posts/keywords.js";
export {
	PAY_TYPES,
	dayPayOf,
	isPaidHourly,
	payFieldOf,
	quoteAt,
	roundPayAt,
	settledPay,
	underpayment,
	withPayType,
} from "./posts/pay.js";
export { POST_STATUSES, chosenFieldsOf, postRecord } from "./posts/post.js";
export { postFromTemplate, repeatPost } from "./posts/prefill.js";
export {
	OPEN_ENDED_DAYS,
	PERIODS,
	closingTime,
	coveredWeekdays,
	isOneDay,
	postStatusAt,
	shiftTiming,
	touchesNight,
} from "./posts/schedule.js";
export {
	DAY_PARTS,
	MAX_SAVED_SEARCHES,
	POST_COUNT_CAP,
	areaSearch,
	filtersInUse,
	linkViewSchema,
	passesFilters,
	postFilters,
	tradesWanted,
} from "./posts/search.js";
export {
	FEWEST_MINUTES_WORKED,
	FEWEST_VOICES,
	PRAISE,
	SHOP_TAGS,
	TAGS_BY_SIDE,
	TRACK_RECORDS_AT_ONCE,
	countTags,
	feedbackSchemaOf,
	repliesWithin,
	trackRecordsQuery,
} from "./reputation.js";
export {
	REPORT_REASONS,
	REPORT_TARGETS,
	REPORT_TEXT_MAX,
	blockParams,
	reportForm,
	reportSchema,
} from "./safety.js";
export { minorBreachIn, mondayOf } from "./shifts/minors.js";
export { payOfShift, shutdownPayOf } from "./shifts/pay.js";
export { isEmployedOn, moveDetails, plannedShifts, replan, unconfirmed } from "./shifts/plan.js";
export {
	COVER_GROUPS,
	FURTHEST_SHIFT_DAYS,
	askBackChoice,
	askBackSchema,
	clockCodeSchema,
	clockInSchema,
	clockOutSchema,
	coverSchema,
	noShowReply,
	proposalAnswer,
	proposalSchema,
	rosterQuery,
	shiftChange,
	shiftSchema,
	shiftsQuery,
} from "./shifts/schemas.js";
export {
	CLOCK_CODE_DIGITS,
	CLOCK_OUT_GRACE_MS,
	CLOCK_RADIUS_M,
	SHIFT_STATUSES,
	clashesWith,
	clockInOpensAt,
	datesToCompare,
	hasBegun,
	haveSameHours,
	hoursOn,
	isExpected,
	isGap,
	isMissed,
	isOver,
	remindersOf,
	stageOf,
	wholeMinute,
} from "./shifts/shift.js";
export {
	describeSpan,
	earlyMinutesOf,
	hasEarlyQuestion,
	isDisputed,
	isUpcoming,
	spanNear,
	workRecord,
	workedOf,
} from "./shifts/worked.js";
export { MAX_SHOPS, MAX_SHOP_PHOTOS, shopRecord } from "./shops.js";
export {
	DAY_MS,
	HOUR_MS,
	MINUTE_MS,
	WEEKDAYS,
	addDays,
	daysBetween,
	formatKorean,
	isRealDate,
	koreanDate,
	koreanInstant,
	koreanTime,
	minutesOf,
	weekdayOf,
} from "./time.js";
export { TOPICS, knownTopics } from "./topics.js";
export {
	CATALOGUE,
	CATEGORIES,
	CERTIFICATES,
	LICENCES,
	SKILLS,
	SPECIALTIES,
	VEHICLES,
	tradeFieldsOf,
	tradeItems,
} from "./trade/catalogue.js";
export { recogniseCertificate } from "./trade/certificateNames.js";
export { TRADE_LABELS } from "./trade/labels.js";
export { TEMPLATES } from "./trade/templates/index.js";
export { TRADE_FIELDS, tradeCorrections } from "./trade/tradeFields.js";
export { CUISINES, SHOP_CATEGORIES, VENUES } from "./trade/venues.js";
export { findUnfairWording } from "./trade/wording.js";
export {
	ACTIONS_WITH_REASON,
	CASE_NOTE_MAX,
	appealSchema,
	caseDecisionSchema,
	caseQuery,
	holdQuery,
	needsNote,
	proofForm,
	proofSchema,
	suspensionAppealSchema,
	suspensionProof,
} from "./trust/cases.js";
export { findScamSigns, scamSignsOfPay, scamSignsOfPost, scamSignsOfShop } from "./trust/scams.js";
