// The patterns run on `readLetters`' output, which has no spaces. One that begins with "^" must
// start a word, since short terms also arise where two honest words meet ("호텔 레스토랑").

/** Up to `most` other letters of the same sentence. */
const gap = (most) => `[^|]{0,${most}}?`;

const FEE =
	"(?:보증금|예치금|예약금|가입비|등록비|입회비|교육비|재료비|소개비|수수료|초기비용|유니폼비)";
/** The reader is the one who pays: "입금해 드려요" is the shop paying. */
const PAYS =
	"(?:(?:입금|송금|이체|결제|납부|투자)(?:(?:확인|완료)후|후|필수|필요|부탁|바랍|요망|하[시신셔세면]|해주|해야)|선납|선불|납부|보내주|보내세|내시면|내셔야|내야)";
const ACCOUNT = "(?:통장|계좌|명의|유심|체크카드|현금카드)";
const HANDS_OVER = "(?:보내[주세]|맡[겨기]|넘[겨기]|제출|퀵으로|택배로)";
const MONEY = "(?:현금|대금|돈|금액)";

export const PATTERNS = {
	upfront_money: [
		"(?<!우)선입금",
		FEE + gap(14) + PAYS,
		`(?:본인돈|사비|자비)으?로${gap(4)}(?:결제|구매|입금)`,
		`먼저(?:입금|송금)(?:하[시신셔세면]|해주)`,
		`(?:보증금|예치금|가입비|등록비|입회비|소개비)${gap(10)}(?:미리|먼저)받(?:고있|습니다|아요)`,
		`상품권${gap(16)}핀번호`,
		`(?<!we)(?:pay|send|transfer)(?:a|an|the|us)${gap(16)}(?:(?:registration|training|joining|uniform)fee|deposit)`,
		`(?<!we)(?:pay|send|transfer)${gap(28)}(?:deposit|fee)(?:upfront|first|before|inadvance|tosecure)`,
		"(?:deposit|fee)(?:is|mustbe)?(?:required|paid|sent)(?:upfront|first|before|inadvance)",
	],
	bank_details: [
		`${ACCOUNT}[을를만]?(?:빌려|대여|임대|양도|매입|삽니다|사요)`,
		"통장원본|대포통장|대포폰|공[인동]인증서|보안카드",
		"^otp(?![a-z])",
		`(?:체크카드|쳌카|현금카드|신용카드|유심)${gap(10)}${HANDS_OVER}`,
		"(?:통장|체크카드|쳌카|현금카드)실물",
		`통장[을과도]?${HANDS_OVER}`,
		`(?:통장|계좌|카드|뱅킹)${gap(3)}(?:비밀번호|비번)`,
		`(?:비밀번호|비번|인증번호)${gap(4)}(?:알려주|보내주|불러주|제출)`,
		"카드앞뒷?면",
		`통장사본${gap(12)}(?:먼저|미리)${gap(6)}보내`,
		`(?:need|require)your${gap(8)}(?:bankcard|debitcard|creditcard|bankbook|password)`,
		`(?:send|give|lend|rent|sell)(?:us|me)?your${gap(8)}(?:card|bankbook|bankaccount(?!number|details)|password|pin)`,
	],
	hostess_work: [
		"토[킹킨]바|텐카페|텐프로|쩜오|셔츠룸|룸[살싸]롱|호스트바|키스방|단란주점|마이킹|만근비|갯수보장|스킨[십쉽]",
		"보도(?:사무실|실장)|노래[방빠]도우미|유흥(?:알바|업소)|애인대행|조건만남|착석(?:바(?![랍라])|근무|알바)",
		"^(?:ㅌㅋ바|호빠|티씨\\d|스폰(?![지서]))",
		"(?<!\\d)2차(?:없|강요|가능)|술강요|술(?:을)?따라",
		`손님(?:옆|테이블)에서?${gap(3)}(?:앉|대화|말동무)|손님[과이랑]+데이트`,
		"hostess(?:bar|club)|talkingbar|roomsalon|drinkwith(?:male)?(?:customers|guests|clients)",
	],
	cash_courier: [
		`현금[을만]?(?:수거|회수|전달|운반|인출|배달)|${MONEY}[을를]?(?:받아|찾아|인출해|수금해)서?${gap(4)}(?:전달|송금)`,
		`(?:계좌|통장)으?로(?:들어온|들어오는|입금된|입금되는)${MONEY}${gap(12)}(?:옮겨|이체|송금|인출|보내)`,
		`만나서?${gap(6)}${MONEY}[을를]?(?:받|수령|수금)`,
		`(?:보관함|우편함)${gap(6)}(?:현금|돈)`,
		"채권(?:회수|추심)|(?:송금|이체|환전|인출|상품권구매)대행|(?:수거|인출|전달)책(?!임)",
		`(?:코인|가상화폐|테더)(?:으?로)(?:바꿔|환전|구매)`,
		"드라퍼|던지기(?:하실|알바)|내용물은?묻지",
		`(?:수금|수거|회수)${gap(8)}무통장(?:입금|송금)`,
		"(?:collect|carry|withdraw|pickup)cashfrom(?:our)?(?:clients|atms?|people)|moneymule|cashcourier",
	],
};

/** Naming one of these messengers holds a post only if its text also has a lure. */
export const MESSENGERS = [
	"텔레그[램렘]|카카오톡|카톡|오픈채팅|오픈톡|위챗|왓츠앱|라인(?:아이디|id|추가|으로연락)|시그널(?:로|앱|아이디)",
	"^(?:텔레(?![비마파])|텔그|ㅌㄹㄱㄹ|ㅌㄹ|ㅋㅌ)",
	"t[e3][l1i][e3]gr[a4]m|whatsapp|wechat|kakaotalk",
];

export const LURES = [
	"고수익|고소득|목돈|꿀알바|비밀보장|신불자|묻지도따지지도|미션수행|수익[을]?(?:보장|받아)",
	"^(?:고액|재택|부업)",
	"여기서는?(?:자세히)?(?:말|설명)[을은]?못|여기채팅은?안",
	"버는법|(?:하루|매일)(?:\\d|한|두)시간(?:만|투자)으?로",
	"^(?:하루|일당|일급|일(?=\\d\\d\\D))(?:[3-9]\\d|\\d{3})(?:만|이상|보장)",
	"월(?:[7-9]\\d\\d|\\d{4}|천)(?:만|이상|보장|가능)",
	"easymoney|highincome|bigmoney|getrich|noquestionsasked",
];

/** "선입금을 요구하지 않습니다" and "착석 없는 바" say the opposite. */
export const DENIAL_AFTER =
	/^(?:이나|보증금|교육비|가입비|등|같은[건거]|요구|[은는이가을를도]|절대|일절|전혀|따로)*(?:없|아[닙니님닌]|금지|안[받해합]|(?:하|받)지(?:않|마)|[은는]?사기)/;

/** "보증금 없이 급여 입금 후" has the denial inside the match. */
export const DENIAL_WITHIN =
	/^(?:보증금|예치금|가입비|등록비|교육비|소개비|수수료)[은는도]?(?:없|무료|면제|지원|지급|전액)/;
