// These words are shared by several kinds of scam. A class of words is a list of patterns, which
// run on the output of `readLetters` and so have no spaces. A pattern that begins with "^" must
// start a word, since a short term can also appear where two honest words meet ("텔레" in "호텔
// 레스토랑"). Every repeat in a pattern has a limit, so that no text is slow to check.

/** Matches up to `most` other letters within the same sentence. */
export const gap = (most) => `[^|]{0,${most}}?`;

/** These match a fee for each errand that is far higher than any food delivery pays. */
export const RICH_CUT = [
	"(?:건당|건에|회당|개당|장당|회선당|대당|한건|1건)(?:수당|수고비|최소|최대)?(?:[5-9]|\\d{2,3})만",
	"(?:수고비|사례비|사례금)\\d{2,3}만",
	"건당[1-9]\\d(?![\\d천원분])",
	"(?:수수료|수고비|커미션)[로는]?\\d{1,2}(?:프로|퍼센트)?[을를]?(?:드|지급|떼|빼|제하|가지|가져)",
	"(?:수수료|수고비|커미션)[을를만]?(?:떼고|빼고|제하고|제외하고)",
	"keep(?:a)?\\d{1,2}(?!\\d)|(?:your|a|keep)commission",
];

/** These match daily or monthly pay that is far higher than a kitchen pays. */
export const RICH_PAY = [
	"고수익|고소득|목돈|큰돈|단기간에?\\d{3,4}",
	"^고액|^고페이",
	"^(?:하루|일당|일급|일수[익입]|일(?=\\d\\d\\D|평균))에?(?:평균|최소|최대|기본)?(?:[3-9]\\d|\\d{3})(?:만|이상|보장|가능|\\d\\d만)(?!원?(?:이상)?의?매출)",
	"월(?:수[익입]?|평균|최소)?(?:[7-9]\\d\\d|[1-9]\\d{3}|천)(?:만|이상|보장|가능)(?!원?(?:이상)?의?매출)",
	"^주(?:급|에)?(?:1[5-9]\\d|[2-9]\\d\\d)(?:만|이상|보장|가능)",
	"(?:earn|make)(?:upto)?[2-9]\\d\\d(?:usd|dollars)?(?:aday|perday|daily)",
	"easymoney|highincome|bigmoney|getrich|(?:quick|fast|easy)cash",
	"(?:earn|make)(?:upto)?(?:[3-9]\\d{5}|\\d{7})(?:won|krw)?(?:aday|perday|daily)",
];

/** These describe work that anyone could do, which no honest employer pays well for. */
export const NO_EFFORT = [
	"(?:간단한?|단순한?|쉬운|편한)(?:업무|일|알바|작업|심부름|외근|전달)|심부름|앉아서|(?:면접|이력서)없이",
];

/** This matches a day's pay that a chef may earn, but a beginner does not. */
export const GOOD_DAY = [
	"^(?:하루|일당|일급|당일|일)에?(?:평균|최소|최대|기본)?(?:[2-9]\\d|\\d{3})만(?!원?(?:이상)?의?매출)",
];

const ALSO_DENIED =
	"이?나|및|또는|선입금|보증금|예치금|[가-힣]{2,3}비|수수료|통장|(?:체크)?카드|비밀번호|인증번호|otp|접대|착석|합석|금전";
const FILLER =
	"등|같은[건거것]|요구|요청|업무|근무|[은는이가을를도와과]|절대로?|일절|일체|전혀|따로";
const DENIAL =
	"없|아[닙니님닌]|금지|불필요|필요없|안(?:[받해합]|하셔도)|(?:(?:라고|달라고)?하|받|묻|물어보|시키|[가-힣]{0,2}주|내)?시?지(?:않(?!으시?면)|마|말)|(?:[하받]으?면)?(?:사기(?!아[닙니님닌])|신고)";

/** Matches a denial straight after a sign, as in "선입금을 요구하지 않습니다" or "착석 없는 바". */
export const DENIAL_AFTER = new RegExp(`^(?:${ALSO_DENIED}|${FILLER}){0,8}(?:${DENIAL})`);
