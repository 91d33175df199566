// The seeker is asked to hand over an account, a card, a secret or a phone line.
import { RICH_CUT, gap } from "./words.js";

const ACCOUNT =
	"(?:통장|계좌|명의|유심|체크카드|현금카드|회선|신분증|(?:카톡|네이버|거래소)(?:계정|아이디))";
const BANK_CARD =
	"(?:체크카드|쳌카|현금카드|신용카드|직불카드|은행카드|(?:급여|본인|입출금|연결된)카드|유심)";
const HANDS_OVER =
	"(?:보내[주세시셔]|맡[겨기아]|넘[겨기]|제출|퀵으?로|퀵기사|택배로|등기로|우편으로|전달해|건네|보관(?:합|해요|하겠)|수거|발송|(?:두고|놓고)가시|(?:우편함|보관함)에|빼서주)";
/**
 * An honest shop asks for a copy of the bank book, or its number, to pay wages, so those are
 * excluded.
 */
const NOT_FOR_WAGES = "(?!사본|번호|사진|앞면|정보|내역|이체|입금|으?로)";

const OWN_ACCOUNT = [
	"통장|계좌|뱅킹|은행(?!나무|골|동|옆|앞|건물|맞은)|카드(?!키|단말|결제)|공동인증|간편인증",
];
/**
 * Passwords for a shop's own doors and tills are excluded, and so is "비번" where it means a day
 * off.
 */
const PASSWORD =
	"(?<!(?:도어락|출입|현관|와이파이|wifi|포스기?|금고|사물함|문|창고|매장|가게|화장실|태블릿|\\d[회일]|[내요]일|오늘)의?)(?:비밀번호|비번(?!날|일|인|이[라에]))";
const SECRET = [`${PASSWORD}|패스워드|(?:로그인|접속)정보|암호(?!화)|핀번호`];
const ASKS = ["알려주|알려줘|불러주|적어|보내|제출|필요|남겨|입력해|기재|공유해|지참|함께"];
const NEW_LINE = [
	"(?:휴대폰|핸드폰|스마트폰|폰|유심|회선|아이폰)[을를만]?(?:\\d대|한대|하나|몇대)?만?(?:새로)?개통",
	"(?:통장|계좌|법인|사업자)[을를만]?(?:하나|\\d개)?만?(?:새로)?(?:개설|설립|만들어|내주)",
];
const GIVES_IT_UP = [
	"넘[겨기]|맡[겨기]|퀵으로|택배로|반납|(?:회사|저희)(?:가|에서)(?:사용|관리|보관|가져|쓰)",
];

export const bankDetails = {
	alone: [
		`${ACCOUNT}[을를만]?(?:잠시|잠깐|며칠|하루|\\d일|한달|단기)?만?(?:빌려|빌리|빌립|대여|임대|렌탈|양도|매입|삽니다|사요|파실|팔아)`,
		"통장원본|대포통장|대포폰|공[인동]인증서|금융인증서|보안카드|내구제|작업대출|바지사장",
		"^otp(?![a-z])",
		`${BANK_CARD}(?!결제|단말|전표|영수증|매출|로|으로)${gap(10)}${HANDS_OVER}`,
		"(?:통장|체크카드|쳌카|현금카드)실물|실물(?:통장|카드)",
		`통장${NOT_FOR_WAGES}(?:[을과도은]|이랑|하고)?(?:도장|카드)?[을를은는]?(?:회사에서?|저희[가에]|사무실에)?${HANDS_OVER}`,
		"(?:여권|신분증)(?:원본)?[은을과]?(?:회사에서?|저희[가에]|사무실에서?)(?:맡|보관)",
		`(?:통장|계좌|카드|뱅킹)${gap(3)}(?:비밀번호|비번)`,
		`(?:${PASSWORD}|(?:인증|승인)(?:번호|코드|문자))${gap(6)}(?:알려주(?![시셔]?[서셨])|보내주|불러주|읽어주|전달해주|제출)`,
		`(?:통장(?:과|이랑|하고|및)?카드|카드(?:와|랑|및)?통장(?!사본)|(?:본인|명의)의?(?:휴대폰|핸드폰|스마트폰|폰)(?!번호|으로|[은는]))${gap(10)}${HANDS_OVER}`,
		`문자로(?:온|간|가는|오는|받은|받으신)${gap(8)}(?:숫자|번호|코드)${gap(4)}(?:알려|말씀|불러|읽어|보내)[해]?주`,
		"신분증[을]?들고(?:찍|셀카|사진)",
		"카드(?:의)?(?:앞뒷?면|앞뒤|뒷면|양면)|cvc|cvv",
		`통장사본${gap(12)}(?:먼저|미리)${gap(6)}보내`,
		"(?:입출금|거래)(?:내역|실적)[을를]?(?:만들|쌓)",
		`(?:원격(?:제어|지원)?(?:앱|어플)|팀뷰어|애니데스크|apk)${gap(6)}(?:설치|깔)`,
		`(?<!never|not)(?:need|require)your${gap(8)}(?:bankcard|debitcard|creditcard|atmcard|bankbook|password)`,
		`(?<!never|not)(?:send|give|lend|rent|sell|mail|share|handover|provide|tell|leave)(?:us|me)?(?:your|the)${gap(14)}(?:(?:bank|debit|credit|atm|sim)card|bankbook|bankaccount(?!number|detail|info)|bankinglogin|(?<!door|wifi|till|pos)password|pin(?:code|number)|verificationcode)`,
		"(?<!never|not)(?:send|give|lend)(?:us|me)?your(?:card|pin)",
		"we(?:will)?(?:keep|hold|use|borrow)your(?:bankbook|bankcard|debitcard|atmcard|passport)",
	],
	inClause: [
		[SECRET, OWN_ACCOUNT, ASKS],
		[NEW_LINE, GIVES_IT_UP],
	],
	inAdvert: [
		[NEW_LINE, RICH_CUT],
		[
			["(?:안쓰시?는|쓰지않는|사용하지않는|사용안하는|남는|노는|휴면)(?:통장|계좌|체크카드|유심)"],
			["사용료|대여료|쓰게|드[려립]|지급"],
		],
	],
};
