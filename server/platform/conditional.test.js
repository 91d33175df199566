import assert from "node:assert/strict";
import { after, test } from "node:test";
import { makeListing, makeProfile, makeResume } from "../../tests/support/fixtures.js";
import { hiringScene } from "../../tests/support/hiringScene.js";
import { startTestServer } from "../../tests/support/testServer.js";

const server = await startTestServer();
after(server.close);

const { owner, shop, post, place, ...scene } = await hiringScene(server);
const seeker = await scene.seeker("민아");
await makeProfile(seeker, place);

const EDITABLE = {
	shop: [owner, `/shops/${shop.id}`, "name"],
	post: [owner, `/posts/${post.id}`, "title"],
	listing: [owner, `/premises/${(await makeListing(owner)).id}`, "description"],
	resume: [seeker, `/resumes/${(await makeResume(seeker)).id}`, "title"],
	profile: [seeker, "/me/profile", "intro"],
};

for (const [name, [user, path, field]] of Object.entries(EDITABLE))
	test(`of two devices that save one version of a ${name}, only one succeeds`, async () => {
		const tagNow = async () => (await user.send("GET", path)).headers.get("etag");
		const save = (text, tag) => user.send("PUT", path, { [field]: text }, { "if-match": tag });
		const tag = await tagNow();
		const texts = ["첫째 기기", "둘째 기기"];
		const answers = await Promise.all(texts.map((text) => save(text, tag)));
		const statuses = answers.map(({ status }) => status);
		assert.deepEqual(statuses.toSorted(), [200, 412]);
		assert.equal(answers[statuses.indexOf(412)].body.error.code, "changed_elsewhere");
		assert.equal((await user.get(path))[field], texts[statuses.indexOf(200)]);

		// A proxy that compresses answers marks their tags as weak.
		assert.equal((await save("다시 저장", `W/${await tagNow()}`)).status, 200);
		assert.equal((await user.put(path, { [field]: "조건 없이" }))[field], "조건 없이");
	});

test("a guest gets no tag, and a stranger's condition reveals nothing", async () => {
	const path = `/posts/${post.id}`;
	assert.equal((await server.nobody.send("GET", path)).headers.get("etag"), null);
	for (const path of [EDITABLE.shop[1], EDITABLE.post[1], EDITABLE.listing[1]])
		assert.equal((await seeker.send("PUT", path, {}, { "if-match": '"old"' })).status, 404);
});
