import {
	anyOwner,
	anySeeker,
	everyone,
	guestsToo,
	holder,
	holderAsOwner,
	parties,
	signedIn,
	unblocked,
} from "../accessColumns.js";
import { GANGNAM, photoForm } from "../fixtures.js";

const near = { query: GANGNAM };
const inMonth = { query: { month: "{month}" } };
const asSeeker = (body) => ({ as: "seeker", body });
const about = (contextType, contextId) => ({ body: { contextType, contextId } });
const report = (targetType, targetId) => ({ body: { targetType, targetId, reason: "scam" } });
const offerTo = (seekerId) => ({ body: { seekerId, message: "같이 일해요" } });

const place = { addressText: "서울 강남구 테스트로 2", ...GANGNAM };
const shop = { name: "새 카페", category: "cafe", ...place };
const listing = { title: "1층 상가", dealType: "sale", price: 500_000_000, areaM2: 40, ...place };
const work = { shopId: "{shop}", category: "cafe", period: "long" };
const post = {
	...work,
	title: "바리스타 구해요",
	startDate: "{today}",
	startTime: "18:00",
	endTime: "22:00",
	hourlyWage: 15_000,
	status: "open",
};
const profile = {
	categories: ["cafe"],
	periods: ["long"],
	availableDays: [1],
	radiusKm: 3,
	...GANGNAM,
};
const login = { loginId: "{loginId}", password: "{password}" };
const recovery = { loginId: "{loginId}", recoveryCode: "A".repeat(20), newPassword: "{password}" };
const passwords = { password: "{password}", newPassword: "{password}" };

export const ROUTES = [
	["GET /health", everyone(200)],
	["GET /config", everyone(200)],
	["POST /sign-in", everyone(200), { body: login }],
	["POST /recover", everyone(401), { body: recovery }],
	["GET /me", signedIn(200)],
	["PUT /me", signedIn(200), { body: { displayName: "새 이름" } }],
	["PUT /me/muted-topics/{topic}", signedIn(200)],
	["DELETE /me/muted-topics/{topic}", signedIn(204)],
	["PUT /me/password", signedIn(200), { body: passwords }],
	["PUT /me/recovery-code", signedIn(200), { body: { password: "{password}" } }],
	["PUT /me/password-check", signedIn(200), { body: { password: "{password}" } }],

	["POST /photos", signedIn(201), { form: photoForm("shop") }],
	["GET /photos/{shopPhoto}", everyone(200)],
	["GET /photos/{resumePhoto}", holder(200), asSeeker()],

	["POST /shops", anyOwner(201), { body: shop }],
	["GET /shops", signedIn(200)],
	["GET /shops/{shop}", guestsToo(200)],
	["PUT /shops/{shop}", holder(200), { body: { intro: "어서 오세요" } }],
	["GET /shops/{shop}/posts", everyone(200)],
	["GET /eateries", everyone(200), near],
	["GET /eateries/pins", everyone(200), near],

	["POST /posts", holderAsOwner(201), { body: post }],
	["GET /posts", everyone(200), near],
	["GET /posts/counts", everyone(200), near],
	["GET /posts/pins", everyone(200), near],
	["GET /posts/{post}", guestsToo(200)],
	["GET /posts/{draft}", [404, 404, 404, 404, 404, 200]],
	["PUT /posts/{post}", holder(200), { body: { headcount: 3 } }],
	["GET /me/posts", signedIn(200)],
	["GET /me/posts/summary", signedIn(200)],

	["GET /me/profile", [401, 404, 200, 404, 404, 200], asSeeker()],
	["PUT /me/profile", anySeeker(200), asSeeker(profile)],
	["POST /resumes", anySeeker(201), asSeeker({ title: "이력서" })],
	["GET /resumes", signedIn(200)],
	["GET /resumes/{resume}", holder(200), asSeeker()],
	["PUT /resumes/{resume}", holder(200), asSeeker({ title: "고친 이력서" })],
	["GET /talent", holderAsOwner(200), { query: { shopId: "{shop}" } }],
	["GET /posts/{post}/recommendations", holderAsOwner(200)],

	[
		"POST /posts/{newPost}/applications",
		[401, 201, 403, 201, 403, 201],
		asSeeker({ resumeId: "{ownResume}" }),
	],
	["GET /posts/{post}/applications", holder(200)],
	["GET /posts/{post}/applications/counts", holder(200)],
	["GET /me/applications", signedIn(200)],
	["GET /me/applications/marks", signedIn(200)],
	["GET /applications/{application}", parties(200, 200)],
	["PUT /applications/{application}", holder(200), { body: { status: "reviewed" } }],

	["POST /posts/{newPost}/offers", holderAsOwner(201), offerTo("{seeker}")],
	["POST /posts/{newPost}/offers", holderAsOwner(403), offerTo("{blocked}")],
	["GET /posts/{post}/offers", holder(200)],
	["GET /me/offers", signedIn(200)],
	["GET /offers/marks", anyOwner(200), { query: { seekerId: "{seeker}" } }],
	["GET /offers/{offer}", parties(200, 200)],
	["PUT /offers/{offer}", parties(200, 403), asSeeker({ status: "accepted" })],
	["PUT /offers/{offer}", holder(200), { body: { hired: true } }],

	["GET /wage-benchmark", signedIn(200), near],
	["GET /reach", holderAsOwner(200), { query: { ...work, weekdays: "1,2" } }],
	["PUT /posts/{post}/hires/{seeker}", holderAsOwner(200), { body: { leftOn: null } }],
	["GET /past-hires", anyOwner(200)],
	["GET /saved-candidates", anyOwner(200)],
	["GET /saved-candidates/marks", anyOwner(200)],
	["PUT /saved-candidates/{seeker}", anyOwner(200), { body: { note: "성실해요" } }],
	["DELETE /saved-candidates/{seeker}", anyOwner(204)],
	["GET /shops/{shop}/hiring-report", holderAsOwner(200), inMonth],
	["GET /shops/{shop}/hiring-report.csv", holderAsOwner(200), inMonth],
	["GET /shops/{shop}/budget", holderAsOwner(200), inMonth],
	["PUT /shops/{shop}/budget", holderAsOwner(200), { body: { monthlyBudget: 3_000_000 } }],

	["POST /premises", anyOwner(201), { body: listing }],
	["GET /premises", signedIn(200), near],
	["GET /premises/pins", signedIn(200), near],
	["GET /premises/{listing}", unblocked(200)],
	// If a block hid a confidential listing, its disappearance would reveal who the seller is.
	["GET /premises/{secretListing}", signedIn(200)],
	["GET /premises/{listing}/surroundings", unblocked(200)],
	["PUT /premises/{listing}", holder(200), { body: { seats: 20 } }],
	["GET /me/premises", signedIn(200)],
	["GET /me/saved-premises", signedIn(200)],
	["PUT /premises/{listing}/saved", unblocked(200), asSeeker()],
	["DELETE /premises/{listing}/saved", signedIn(204)],
	["PUT /premises/{listing}/checks/{check}", unblocked(200), asSeeker()],
	["DELETE /premises/{listing}/checks/{check}", signedIn(204)],
	["GET /premises/{secretListing}/enquirers", holder(200)],
	["PUT /premises/{secretListing}/reveals/{enquiry}", holder(200)],

	["POST /threads", [401, 201, 403, 201, 201, 200], { as: "seeker", ...about("job", "{post}") }],
	["POST /threads", parties(200, 403), about("application", "{application}")],
	["POST /threads", parties(200, 403), about("offer", "{offer}")],
	["POST /threads", unblocked(201), { as: "seeker", ...about("premises", "{listing}") }],
	["GET /threads", signedIn(200)],
	["GET /threads/unread", signedIn(200)],
	["GET /threads/{thread}", parties(200, 200)],
	["GET /threads/{thread}/messages", parties(200, 200)],
	["POST /threads/{otherEnquiry}/end", holder(200)],

	["GET /notices", signedIn(200)],
	["GET /notices/unread", signedIn(200)],
	["PUT /notices/read", signedIn(200), { body: {} }],
	["PUT /device-token", signedIn(200), { body: { token: "ExponentPushToken[test]" } }],

	["POST /reports", signedIn(201), { as: "seeker", ...report("post", "{post}") }],
	["POST /reports", holder(201), report("message", "{message}")],
	["GET /blocks", signedIn(200)],
	["PUT /blocks/{bystander}", signedIn(200)],
	["DELETE /blocks/{bystander}", signedIn(204)],

	["PUT /offers/{offer}", holder(200), { body: { hired: false } }],
	["PUT /applications/{application}", parties(200, 200), asSeeker({ status: "withdrawn" })],
	["DELETE /resumes/{resume}", holder(204), asSeeker()],
	["DELETE /premises/{listing}", holder(204)],
	["DELETE /posts/{post}", holder(204)],
	["DELETE /shops/{shop}", holder(204)],
	["POST /sign-out", signedIn(200), { endsScene: true }],
	["DELETE /me", signedIn(204), { endsScene: true }],
];

/** A socket event has no status, so each column holds the code of its refusal, or "ok". */
const inThread = (onceBlocked) => [
	"unauthorized",
	"not_found",
	onceBlocked,
	"not_found",
	"not_found",
	"ok",
];
const threadId = "{thread}";

export const EVENTS = [
	["thread:join", inThread("ok"), { threadId }],
	["message:send", inThread("blocked"), { threadId, body: "네", clientId: "{clientId}" }],
	["message:read", inThread("ok"), { threadId, seq: 1 }],
];
