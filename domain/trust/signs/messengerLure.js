// In this scam the seeker is drawn away to another messenger. Naming a messenger is a sign only
// together with a lure.
import { GOOD_DAY, NO_EFFORT, RICH_CUT, RICH_PAY, gap } from "./words.js";

/** Korean shops do not hire through these messengers, so even a faint lure beside one is a sign. */
const UNTRACEABLE = [
	"텔레그[램렘람]|탤레그램|텔래그램|시그널(?:로|앱|아이디|메신저)|위커|비행기(?:앱|어플|메신저)",
	"^(?:텔레(?![비마파토])|텔그|텔렘|ㅌㄹㄱㄹ|ㅌㄹ|ㅌㄱ|텔(?:문의|아이디|로연락))",
	"t[e3][l1i][e3]gr[a4]m|(?:on|via)signal",
];
const MESSENGERS = [
	...UNTRACEABLE,
	"카카오톡|카톡|오픈채팅|오픈톡|오픈카톡|오픈챗|위챗|왓츠앱|카카오(?:아이디|id|채널)|톡(?:아이디|id|추가)",
	"(?<!온|오프|조리|생산|포장)라인(?:아이디|id|추가|친추|친구|문의|메신저|으로(?:만|연락|문의|상담))",
	"^라인[a-z]{2}|(?:add|contact|message)[a-z]{0,16}online(?![a-z])",
	"^(?:ㅋㅌ|옾챗|오카방|디엠|dm(?:으로|주|문의))",
	"whatsapp|wechat|kakao(?:talk|id)|openkakao|lineid",
];

const LURES = [
	...RICH_PAY,
	"꿀알바|꿀잡|돈버는|출근(?:없|안하|안해|불필요)|누워서|비밀보장|익명보장|신불자|신용불량|묻지도따지지도|미션(?:수행|완료|만)|수익[을]?(?:보장|받아|인증|창출)|부수입|자동수익|급전|빚(?:청산|갚|있)",
	"시급(?:[4-9]|\\d\\d)만|(?:simple|easy)(?:tasks|work|job)",
	"^(?:재택|부업|집에서(?:도)?가능)",
	"돈(?:많이|쉽게|빨리|급하)|(?:많이|쉽게|편하게)[벌버]|(?<!용돈)벌어가|(?:앱|여기|이곳|채팅)(?:으로|에서)?[는은]?(?:답|답변|답장|확인|상담)[을이은]?(?:안|못|불가)",
	"(?:별점|리뷰|후기|평점|댓글)[을를]?(?:남기|쓰|작성하|달)[고면]건당",
	"여기서?[는선]?(?:자세히)?(?:말|설명|공개)[을은]?(?:못|드리기|하기)|여기채팅은?안",
	"버는법|(?:하루|매일)(?:\\d|한|두)시간(?:만|투자)으?로|하루\\d0분(?!휴|쉬|식사)",
	"(?:폰|컴퓨터|pc)(?:하나|한대)?(?:만있으면|로만|만으로)|폰하나로|폰으로돈",
	"^집에서(?:편하게|간단히|간단하게|쉽게)?(?:하는|할수|일하|버는|돈)",
	`(?:좋아요|클릭|구독|별점|댓글|타이핑|복붙|영상시청)${gap(2)}만|좋아요[를]?(?:누르|눌러)`,
	"(?:불법|사기|다단계)(?:이|은|절대){0,2}아[니닙님닌]|합법(?:적인)?(?:일|알바|업무)|캄보디아(?:근무|현지)",
	"noquestionsasked|fromyourphone|(?:work|earn)fromhome|passiveincome|(?:like|liking|rating)(?:videos|posts|products)",
];
const FAINT_LURES = [
	...RICH_CUT,
	...GOOD_DAY,
	...NO_EFFORT,
	"고수입|누구나|당일(?:지급|정산|현금|입금)|해외(?:근무|취업)|항공권|수익",
	"(?:자세한|상세|업무)(?:내용|건|사항|조건)|만(?:문의|연락|상담|받)",
	"\\d{2,4}(?:만원?)?(?:이상|보장|가능)|초보|(?:나이|경력|학력)무관|시간자유",
	"noexperience|dailypay|paiddaily|fordetails",
];

export const messengerLure = {
	alone: [],
	inClause: [],
	inAdvert: [
		[LURES, MESSENGERS],
		[FAINT_LURES, UNTRACEABLE],
		[[...GOOD_DAY, ...RICH_CUT], NO_EFFORT, MESSENGERS],
	],
};
