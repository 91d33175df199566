// In this scam the work is to move a stranger's money or parcels. Working a till or delivering food
// also means handling money, so that is a sign only together with a stranger, a drop-off or a large
// commission.
import { GOOD_DAY, NO_EFFORT, RICH_CUT, gap } from "./words.js";

const MONEY = "(?:현금|현찰|대금|돈|금액|자금|(?:상환|대출|미수|투자|정산|판매|계약)금)";

const COLLECTS = [
	`${MONEY}(?:봉투)?[을를만]?(?:직접|대신)?(?:현금으로)?(?:받아|받은|받고|건네받|전달받|걷어|수령(?!도|가능)|수금|수거|회수|찾아|뽑아|인출|출금|픽업)`,
	"^수금|받은(?:현금|돈)|(?:출금|인출)해(?:서|오)",
];
const FROM_STRANGER = [
	"채무자|의뢰인|대출(?:상환|고객|자|금)|가맹점[을]?돌|(?:고객|거래처|담당자|어르신)(?:님|분)?[을를과와]?(?:직접)?(?:만나|방문[해하]|찾아[가뵙])|외근",
];
const TO_STRANGER = [
	"(?:지정|안내|알려)(?:된|한|해|하는|받은|드린|드리는|주는){0,2}(?:계좌|장소|곳|위치|직원|사람|지갑|주소)",
	"무통장|atm|은행기계|(?:직원|담당자|팀장|실장)님?에게(?:넘[기겨]|건네)|(?:저희|다른)(?:직원|분|사람)(?:에게|께)(?:넘|건네|주시)|(?:나눠|나누어|쪼개)서?(?:입금|송금)|(?:해외|다른계좌)로(?:송금|이체|보내)|재(?:송금|이체)",
];
const LENDS_OWN_ACCOUNT = `(?:본인|개인|자기)(?:명의)?(?:계좌|통장)으?로(?:대신|잠시)?받아(?:주|만)`;
const INTO_OWN_ACCOUNT = [
	`(?:계좌|통장)(?:으?로|에)${gap(8)}(?:들어[온오가]|입금(?:된|되는|되면|받)|받아서|받은|받으신|(?:넣어|보내|입금해)드리[면는])`,
];
const SENDS_ON = [
	"재(?:송금|이체)|다시(?:보내|송금|이체)(?!해?드)|(?:송금|이체|전달|인출|출금)만|(?:인출|출금|환전)(?:해서|하여|후)",
	"(?:코인|테더|usdt|가상화폐|상품권|달러)[을를]?(?:으?로)?(?:사서|구매|구입|바꿔|매수)",
];

const PARCEL = ["봉투|서류|물건|물품|소포|택배|가방|박스|상자|쇼핑백|캐리어|샘플|수하물"];
const CARRIES = [
	"전달|운반|넘[겨기]|가져오|반입|수거|픽업|옮[겨기]|두고|놓고|놓아|갖다|가져다|배송(?!합|해드)|수령|들고|받아(?!서?정리)",
];
const SECRECY = [
	"(?:내용물?|안에든[것건])[은는을]?(?:절대)?(?:확인|묻|몰라|모르|알필요|궁금|비밀|열)",
	"(?:열어|뜯어)보(?:지|시?면)|개봉(?:금지|하지)|입(?:이)?무거|비밀(?:유지|엄수|보장)|cctv(?:없|피)|^좌표",
	"(?:소화전|실외기|배전함|화단)(?:[에뒤밑안속]|이?나)|(?:물품|지하철|역)보관함",
];

export const cashCourier = {
	alone: [
		`현금[을만]?(?:수거|회수|전달|운반|인출|배달|수송)|${MONEY}[을를]?(?:받아|찾아|인출해|수금해)서?${gap(4)}(?:전달|송금)`,
		`(?:계좌|통장)으?로(?:들어온|들어오는|입금된|입금되는)${MONEY}${gap(12)}(?:옮겨|이체|송금|인출|보내)`,
		`만나서?${gap(6)}${MONEY}[을를]?(?:받|수령|수금)`,
		`(?:보관함|우편함)${gap(6)}(?:현금|돈)`,
		"(?:채권|대출금|상환금)(?:회수|추심|수거|수금)|(?:송금|이체|환전|인출|출금|수금|(?:상품권|코인)구매)(?:대행|알바|심부름)|(?:수거|인출|전달|송금)책(?!임)|(?:자금|돈)세탁",
		"(?:코인|가상화폐|테더)(?:으?로)(?:바꿔|환전|구매)",
		LENDS_OWN_ACCOUNT,
		`(?:들어온|입금된)${MONEY}${gap(8)}(?:빼고|떼고|제하고)${gap(6)}(?:송금|이체|보내)`,
		`(?:카드|통장|현금|돈)[이가]?(?:든|들어있는)(?:상자|박스|가방|쇼핑백)`,
		`(?:cash|money)${gap(24)}accounts?(?:that)?we(?:give|provide|send|tell)`,
		`(?:money|funds)(?:in)?toyour(?:bank)?account${gap(20)}(?:withdraw|forward|passiton|sendit)`,
		"드라퍼|던지기(?:하실|알바)|내용물은?묻지",
		`(?:수금|수거|회수)${gap(8)}무통장(?:입금|송금)`,
		"(?:collect|carry|withdraw|pickup)(?:cash|money)(?:envelopes|payments)?from(?:our)?(?:clients|atms?|people)|moneymule|cashcourier|reship",
		`receive(?:money|funds|payments|transfers)${gap(32)}(?:forward|sendit|sendthem|transferit|withdraw|convert)`,
	],
	inClause: [
		[INTO_OWN_ACCOUNT, SENDS_ON],
		[PARCEL, CARRIES, SECRECY],
	],
	inAdvert: [
		[COLLECTS, FROM_STRANGER],
		[COLLECTS, TO_STRANGER],
		[COLLECTS, RICH_CUT],
		[INTO_OWN_ACCOUNT, RICH_CUT],
		[SENDS_ON, RICH_CUT],
		[PARCEL, CARRIES, RICH_CUT],
		[PARCEL, CARRIES, GOOD_DAY, [...FROM_STRANGER, ...TO_STRANGER, ...NO_EFFORT, ...SECRECY]],
		[COLLECTS, GOOD_DAY, NO_EFFORT],
		[
			INTO_OWN_ACCOUNT,
			TO_STRANGER,
			["보내주|옮[겨기]|(?:송금|이체|전달|입금)(?:해주|하[는시면]|만)"],
		],
		[
			["(?:pickup|collect|deliver|carry|drop)[a-z]{0,12}(?:envelope|package|parcel)"],
			[
				"noquestions|(?:donot|dont|never)(?:open|ask)|(?:from|in|at)(?:a|the)?(?:station|subway)?locker",
			],
		],
	],
};
