import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MAX_RESUMES } from "@local-part-time-job/domain";
import { makePhoto, makeProfile, makeResume } from "../../../tests/support/fixtures.js";
import { hiringScene } from "../../../tests/support/hiringScene.js";
import { startTestServer } from "../../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);
server.clock.set("2027-01-06T03:00Z");

async function faultyFields(user, ...request) {
	const { status, body } = await user.send(...request);
	assert.equal(status, 422);
	return Object.keys(body.error.fields);
}

test("a profile starts hidden, stores a rounded home, and changes only the fields that are sent", async () => {
	const seeker = await server.signUp("seeker");
	assert.equal((await seeker.send("GET", "/me/profile")).status, 404);
	assert.ok((await faultyFields(seeker, "PUT", "/me/profile", { intro: "hi" })).includes("lat"));

	const first = await makeProfile(seeker, { lat: 37.4991, lng: 127.0312, visible: undefined });
	assert.deepEqual([first.lat, first.lng, first.visible], [37.5, 127.03, false]);
	assert.deepEqual(await seeker.put("/me/profile", { intro: " 안녕하세요 " }), {
		...first,
		intro: "안녕하세요",
	});
});

test("details outside a profile's categories are refused, or dropped when the categories change", async () => {
	const seeker = await server.signUp("seeker");
	await makeProfile(seeker, {
		skills: ["espresso", "pos"],
		specialties: ["barista"],
		experienceMonths: { cafe: 6 },
	});
	const foreign = { specialties: ["grill"], experienceMonths: { cook: 3 }, vehicles: ["car"] };
	for (const [field, value] of Object.entries(foreign))
		assert.deepEqual(await faultyFields(seeker, "PUT", "/me/profile", { [field]: value }), [field]);

	const hall = await seeker.put("/me/profile", { categories: ["hall"] });
	assert.deepEqual([hall.skills, hall.specialties, hall.experienceMonths], [["pos"], [], {}]);
});

test("a resume is its owner's alone, names its faults, and is capped even in a race", async () => {
	const [seeker, other] = [await server.signUp("seeker"), await server.signUp("seeker")];
	const resume = await makeResume(seeker, { photoUrl: await makePhoto(seeker, "resume") });
	const path = `/resumes/${resume.id}`;
	for (const request of [
		["GET", path],
		["PUT", path, { title: "x" }],
		["DELETE", path],
	])
		assert.equal((await other.send(...request)).status, 404);
	assert.deepEqual(await seeker.put(path, { title: "새 제목" }), { ...resume, title: "새 제목" });

	const faulty = { title: "가".repeat(41), experiences: [{ shop: "a", role: "b", months: -1 }] };
	assert.deepEqual(await faultyFields(seeker, "PUT", path, faulty), [
		"title",
		"experiences.0.months",
	]);
	assert.deepEqual(
		await faultyFields(other, "POST", "/resumes", { title: "x", photoUrl: resume.photoUrl }),
		["photoUrl"],
	);

	await Promise.allSettled(Array.from({ length: MAX_RESUMES + 3 }, () => makeResume(seeker)));
	assert.equal((await seeker.getAll("/resumes")).length, MAX_RESUMES);
});

test("no list gives an owner a home point, radius, phone number or certificate date", async () => {
	const { owner, shop, post, ...scene } = await hiringScene(server);
	const dated = { healthCertificateExpiresOn: "2027-09-17" };
	const seeker = await scene.seeker("민아", dated);
	await seeker.put("/me", { phone: "010-2468-1357" });
	await scene.apply(seeker, dated);
	await scene.offer(seeker);

	const ofPost = ["recommendations", "applications", "applications?sort=score", "offers"];
	for (const path of [
		`/talent?shopId=${shop.id}`,
		...ofPost.map((end) => `/posts/${post.id}/${end}`),
	]) {
		// The copy of the post is left out of the check, because it rightly holds the shop's position.
		const text = JSON.stringify(await owner.get(path), (key, value) =>
			key === "post" ? undefined : value,
		);
		assert.match(text, /"healthCertificateValid":true/);
		assert.doesNotMatch(text, /"(lat|lng|band|radiusKm)"|2027-09-17|-2468-1357/);
	}
	const stranger = await server.signUp("owner");
	for (const path of [`/talent?shopId=${shop.id}`, `/posts/${post.id}/recommendations`])
		assert.equal((await stranger.send("GET", path)).status, 404);
});

test("Talent search filters visible profiles and keeps them in order of distance", async () => {
	const { owner, shop, ...scene } = await hiringScene(server);
	const grill = { categories: ["cook", "cafe"], specialties: ["grill"], periods: ["short"] };
	await scene.seeker("far", { healthCertificateExpiresOn: "2027-01-05" }, 4000);
	await scene.seeker("cook", { ...grill, experienceMonths: { cook: 24, cafe: 3 } }, 2000);
	await scene.seeker("baker", {
		certificates: ["baker"],
		healthCertificateExpiresOn: "2028-01-01",
	});
	await scene.seeker("hidden", { visible: false });

	for (const [filters, names] of [
		[{}, "baker cook"],
		[{ radiusKm: 5, limit: 1 }, "baker cook far"],
		[{ category: "cook,hall" }, "cook"],
		[{ period: "long" }, "baker"],
		[{ specialty: "grill" }, "cook"],
		[{ certificate: "baker" }, "baker"],
		[{ minExperienceMonths: 24 }, "cook"],
		[{ minExperienceMonths: 24, category: "cafe" }, ""],
		[{ healthCertificate: true, radiusKm: 5 }, "baker"],
	]) {
		const found = await owner.getAll("/talent", { shopId: shop.id, ...filters });
		assert.equal(found.map(({ displayName }) => displayName).join(" "), names);
	}
});

test("a seeker is reminded 30 days before a health certificate expires, once for each date, unless it is renewed", async () => {
	const seeker = await server.signUp("seeker");
	async function remindedDates() {
		await server.runTimers();
		return (await seeker.getAll("/notices")).map(({ data }) => data.expiresOn);
	}
	await makeProfile(seeker, { healthCertificateExpiresOn: "2027-02-06" });
	await makeResume(seeker, { healthCertificateExpiresOn: "2027-01-20" });
	assert.deepEqual(await remindedDates(), []);

	server.clock.advance(DAY_MS);
	await server.runTimers();
	assert.deepEqual(await remindedDates(), ["2027-02-06"]);

	server.clock.advance(DAY_MS);
	await makeResume(seeker, { healthCertificateExpiresOn: "2027-02-07" });
	assert.deepEqual(await remindedDates(), ["2027-02-07", "2027-02-06"]);
});
