// In this scam the seeker is asked to pay, either a fee to start or for purchases that will
// supposedly be paid back.
import { gap } from "./words.js";

const AMOUNT = "(?:\\d{1,3}|[일이삼사오십]{1,2})만원?|\\d{5,7}원";

/** Scams invent new fees, so any cost with a price counts, unless it is one that shops pay out. */
const PAID_OUT =
	"식|교통|택시|차|유류|주유|출장|숙박|숙소|기숙사|관리|통신|간식|휴가|알바|인건|수고|배달|상여|축하|퇴직|장려|지원|격려|포상|성과|권리|계약|임대|복지|보상|떡";
const PRICED_COST = `[가-힣]{2}(?<!${PAID_OUT})(?:비용|비|(?<![임현입송세])금|값|료)(?=[은는이가]?(?:${AMOUNT}))`;

const COST_OF =
	"가입|등록|입회|교육|연수|재료|자재|소개|알선|중개|유니폼|근무복|작업복|조리복|앞치마|명찰|장비|키트|교재|발급|보험|심사|서류|접수|신청|계정|인증|개통|비자|수속|매칭|배정|초기|예약|면접|설치";
const FEE_NAME = `(?:${PRICED_COST}|보증금|예치금|예약금|공탁금|등록금|입회금|가입금|담보금|증거금|착수금|보증료|수강료|수수료|회원비|[연월]회비|(?:${COST_OF})(?:비용|대금|비(?![치밀])|값|료))`;

/** A fee is no sign when the shop bears it, a guest pays it, or it is a listing's deposit. */
const NOT_THE_SEEKERS =
	"없|무료|면제|지원(?![자서하])|지급|(?<!돌려)드[려립]|영수증|(?:가게|회사|매장|본사|저희)(?:에서|가|이|부담)|사장|월세|권리금|손님|고객|광고비";
const FEE = `(?<!(?:손님|고객|단체|공병|컵|보건증|배달앱)[이가의]?)${FEE_NAME}(?!${gap(7)}(?:${NOT_THE_SEEKERS}))`;

/** These verbs ask the reader to pay. "입금해 드려요" is left out, since there the shop pays. */
const PAYS =
	"(?:(?:입금|송금|이체|결제|납입|투자|충전|예치)(?:[이가]?(?:확인|완료)(?:후|되|시|순)|후|시(?![간스])|필수|필요|부탁|바랍|요망|하[시신셔세면]|해주|해야|자에|순)|선납|선불|선결제|납부|보내주|보내세|보내[시셔]|내시[면고]|내셔야|내주[시셔세]|내야|(?:미리|먼저)주[셔시]|넣어주|부쳐주|걸어[주두]|거셔야|맡[기겨][시셔주])";

const COMES_BACK = [
	"환급|환불|페이백|캐시백|돌려(?:드|받|줍|줘)|반환(?:해|됩|돼|되)|원금",
	"refund|reimburs|paidback|payyouback",
];
/**
 * This excludes amounts that follow words for wages or a guest's bill, since the seeker does not
 * pay those.
 */
const NOT_WAGES_OR_BILL = `(?<!(?:급여|월급|일당|일급|주급|시급|알바비|가불|식대|수당|기숙사(?:비|는)|월세|권리금|손님|고객)${gap(9)})`;
const SUM = `(?=[\\d일이삼사오십])${NOT_WAGES_OR_BILL}(?<!\\d)(?:${AMOUNT})[을은만정도]{0,3}`;
const PAYS_AN_AMOUNT = [`${SUM}(?:먼저|미리|우선|${gap(4)}계좌로)?${PAYS}`];
/** "보내셔야 합니다" leaves no doubt about who pays. */
const MUST_PAY =
	"(?:(?:입금|송금|이체|납부|납입|결제|지불)(?:하셔야|해야|해주셔야|하시면|바랍|필수)|(?:보내|넣으|부치|내)(?:주?셔야|시면))";
const TO_GET_THE_WORK = [
	"(?:채용|합격|자리|근무|출근|일정|등록)[이가을를]?(?:확정|보장|배정|확보|잡아|완료)",
	"(?:출근|근무|시작|면접|입사)(?:하기)?전에?|노쇼방지|일감|일자리",
];
const BUYS_FIRST = [
	`${NOT_WAGES_OR_BILL}(?:먼저|우선|미리|대신|(?:본인|개인)(?:카드|비용|돈)으?로)(?:구매|결제|주문|충전|구입)(?:하[시신고면]|해주|후)`,
	`${NOT_WAGES_OR_BILL}(?:제품|상품|물건|물품)(?:값|대금|비)?[을를]?(?:결제|구매|구입)(?:하[시면]|해주)`,
	"^선(?:결제|구매|충전)|(?:포인트|캐시|머니|예치금)[을를]?충전",
];
const PROFIT = [
	"원금|함께돌려|수익|(?<!\\d)1[1-5]\\d(?:프로|퍼센트)?[을를로]?(?:입금|환급|돌려|정산)|커미션|리워드|얹어|출금|팀미션|공동구매|[리후][뷰기](?:알바|작성|만|를?[쓰써남])",
];

export const upfrontMoney = {
	alone: [
		"(?<!우)선입금",
		`${FEE}${gap(14)}${PAYS}(?!예약|관리|업무)`,
		`(?:본인돈|사비|자비)으?로${gap(4)}(?:결제|구매|입금)`,
		`${NOT_WAGES_OR_BILL}먼저(?:입금|송금|이체)(?:하[시신셔세면]|해주)`,
		`${SUM}(?:먼저|미리|사전에?)${PAYS}`,
		`${FEE}[은는이가]?(?:${AMOUNT})[이가을를]?(?:먼저(?!드|지급|입금해드)|받고있|필요|발생|본인부담)`,
		"(?:costs?|fee|deposit)[^|]{0,20}?(?<!(?:no|direct)[a-z]{0,20})(?:payable|due|needed)(?:before|upfront|to(?:hold|secure|reserve|start))",
		`${FEE}(?:명목|조로)|명목으로(?:${AMOUNT})(?!${gap(6)}(?:드|지급|지원))`,
		`${SUM}(?:${gap(8)}(?:전에|까지|계좌로|부터|담당자에게|먼저|미리))?${MUST_PAY}`,
		"입금(?:자|하신분|한분)(?:우선|부터|만|에한|순)|소정의(?:비용|보증금|등록|가입비|예치금)",
		"(?:you(?:must|needto|haveto|will)|please|first)(?:pay|transfer|deposit|wire)(?:us)?\\d",
		`(?:보증금|예치금|가입비|등록비|입회비|소개비|알선비)${gap(10)}(?:받(?:고있|습니다|아요)|본인부담|발생|준비해|필요(?:합|해))`,
		`(?:상품권|기프트카드)${gap(16)}(?:핀번호|pin|(?:코드|번호)[을를만]?(?:보내|찍어|알려|전송))`,
		`(?<!we)(?:pay|send|transfer|wire)(?:a|an|the|us)${gap(24)}(?:(?:registration|training|joining|uniform|processing|application|placement|membership|visa|admin)fee|(?<!direct)deposit)`,
		`(?<!we)(?:pay|send|transfer)${gap(28)}(?:deposit|fee)(?:upfront|first|before|inadvance|tosecure)`,
		`(?<!(?:no|nofeesor|direct)(?:[a-z]{0,12}))(?:deposit|fee)(?:of\\d{2,7}(?:won|krw)?)?(?:is|mustbe)?(?:required|due|payable|(?:paid|sent)(?:upfront|first|before|inadvance))`,
		"buy(?:a|the|our)(?:starter|training)kit",
	],
	inClause: [],
	inAdvert: [
		[[`${FEE}[은는이가로]?(?:${AMOUNT})`], COMES_BACK],
		[PAYS_AN_AMOUNT, COMES_BACK],
		[PAYS_AN_AMOUNT, TO_GET_THE_WORK],
		[BUYS_FIRST, PROFIT],
	],
};
