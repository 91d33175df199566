// In this scam the work is to keep guests company. Adverts seldom say so, and hint at it with the
// trade's slang.
import { RICH_PAY, gap } from "./words.js";

const GUESTS = ["손님|고객|사장님들|회장님|오빠|회원님|vip|남성분|신사분"];
const KEEPS_COMPANY = [
	"말동무|말벗|술친구|술상대|(?:대화|이야기|얘기|말)상대",
	"(?:대화|이야기|얘기|토크|수다|리액션)만(?!가능|되|통)|분위기만?(?:맞춰|맞추)|(?<!(?:아이|어린이|강아지)[^|]{0,6})놀아(?:주|드리)",
	"(?:옆|옆자리|곁)에서?만?(?:앉|착석)|(?:같이|함께)(?:앉아(?![^|]{0,10}상담)|술|한잔|노래|놀|(?:와인|위스키|양주|맥주|칵테일)[을를]?마[시셔])|앉아서?(?:손님|고객)|(?:술|한잔)[을도]?(?:같이|함께|마셔주|마시며|마시면서)",
	"(?:웃어주기|앉아있기|앉아계시기|들어주기|잔|술)만(?:하|채워|따라)|시간[을]?(?:함께|같이)?보내(?:주실|주시면|주는|드)|테이블에?들어가",
	"(?:동석|합석)(?:해주|하여|해서|근무|하는일|하시면)|술자리(?:에)?(?:동행|동석|함께)|술시중",
];

/** A waiter chats too, so these count only where women are wanted for a night venue. */
const ENTERTAINS = [
	"담소|대화|(?:얘기|이야기)[를]?(?:들어|나누)|분위기[를]?(?:띄|살려|맞)|접객|접대|파트너|애프터",
];
const FEMALE = [
	"(?<!남[성자])(?:여성|여자)(?!(?:손님|고객)[이들층도]|탈의|휴게|화장실|전용|유니폼|남[성자]|무관)|여직원|여알바|외모",
];

const VENUE = [
	"라운지|가라오케|노래(?:방|주점|클럽|타운|홀)|(?:와인|칵테일)바|(?:모던|클래식|비즈니스|멤버십|감성|정|위스키)바|회원제|밤알바|업소|퍼블릭",
	"^(?:바(?:에서|알바|직원|여직원|근무)|룸|클럽|bar(?!ista))",
];
const SLANG = [
	"홀복|초이스(?!등급|급)|지명(?:비|수당|손님|받)|테이블(?:당\\d{1,2}만|차지|비\\d)|(?:타임|시간)당(?:[4-9]|\\d\\d)만|찡대|풀티|성형(?:비)?지원|선불금",
	"^(?:수위|tc\\d|티씨)",
	"(?:터치|신체접촉|노출)[은는이가]?(?:절대|일절|전혀)?(?:없|x|no)|노터치",
	"(?:신분|비밀|익명)(?:철저|절대)?보장|(?:헤어메이크업|의상|원피스)(?:비|무료)?(?:지원|대여|제공)",
];
/** An honest pub says this too, so it counts only when women are asked for. */
const NEED_NOT_DRINK = ["술[을은]?(?:잘)?(?:못|안)(?:해도|하셔도|마셔도|드셔도|먹어도)"];
const WOMEN = [
	"언니들?(?:모|구|환영|급구)|아가씨|공주님|여대생|[23]0대(?:초반)?여[성자](?!손님|고객)|여[성자]분?만|외모(?:자신|되|준수|우대)|예쁘신|짧은(?:원피스|치마)|미니스커트|몸매",
];

export const hostessWork = {
	alone: [
		"토[킹킨]바|토크바|텐카페|텐프로|쩜오|셔츠룸|레깅스룸|풀[살싸]롱|룸[살싸]롱|호스트바|키스방|대화(?:카페|방알바)|단란주점|마이킹|만근비|[갯개]수보장|스킨[십쉽]",
		"보도(?:사무실|실장)|(?:노래[방빠]|(?:가요|노래|유흥)주점|가라오케|룸)도우미|유흥(?:알바|업소)|(?:애인|여친|데이트)(?:대행|알바)|조건만남|착석(?:바(?![랍라])|근무|알바)|접대부|접객원|애프터(?:없|가능|강요)|(?:룸|술|테이블)접대(?:가능|하실|업무)",
		"^(?:ㅌㅋ바|호빠|룸알바|티씨\\d|스폰(?![지서]))",
		"(?<!\\d)2차(?:는|절대){0,2}(?:없|강요|가능|선택|자유|안나)|술강요|술(?:을|만)?따라",
		`손님(?:옆|테이블)에서?${gap(3)}(?:앉|대화|말동무)|(?:손님|고객|회원)님?[과이랑]{1,2}(?:식사)?데이트`,
		"hostess(?:bar|club)|talkingbar|roomsalon|karaokehelper|(?:drink|sit|flirt)(?:and[a-z]{3,5})?with(?:our|the)?(?:male|vip)?(?:customers|guests|clients|gentlemen)",
		"(?:ladies|girls|women)(?:wanted|needed)?to(?:accompany|entertain|sit|drink)",
		"entertain(?:ing)?(?:our)?(?:male|vip)(?:customers|guests|clients)",
		"keep(?:our)?(?:male|vip)?(?:customers|guests|clients|gentlemen)company",
	],
	inClause: [[KEEPS_COMPANY, GUESTS]],
	inAdvert: [
		[KEEPS_COMPANY, WOMEN],
		[KEEPS_COMPANY, FEMALE],
		[ENTERTAINS, FEMALE, VENUE],
		[RICH_PAY, FEMALE, VENUE],
		[KEEPS_COMPANY, SLANG],
		[KEEPS_COMPANY, RICH_PAY],
		[[...SLANG, ...NEED_NOT_DRINK], WOMEN],
		[SLANG, VENUE, [...RICH_PAY, "여성|여직원|당일(?:지급|정산|현금)|팁|출퇴근차량|픽업"]],
		[WOMEN, VENUE, [...RICH_PAY, "팁|출퇴근차량"]],
	],
};
