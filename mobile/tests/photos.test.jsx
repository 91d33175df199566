import { shopRecord } from "@local-part-time-job/domain";
import { act, render } from "@testing-library/react-native";
import { Photo, PhotosField } from "../components/photos";
import { Button } from "../components/ui";
import { useSchemaForm } from "../hooks/shared/useSchemaForm";
import { beginSession } from "../services/sessionService";
import { makeResume, openApp, screen, see, signUp, tap, type, waitFor } from "./support/app";
import { device, setOnline } from "./support/device";
import { holdAnswers } from "./support/link";

afterEach(() => jest.restoreAllMocks());

function ShopPhotos({ save }) {
	const schema = shopRecord.change;
	const form = useSchemaForm({ changes: [], schema, defaultValues: { photoUrls: [] }, save });
	return (
		<>
			<PhotosField form={form} name="photoUrls" purpose="shop" max={5} label="Photos" />
			<Button label="Save" onPress={form.submit} />
		</>
	);
}

test("photos are shrunk, the cover can be chosen, and Save waits for the last upload", async () => {
	await beginSession(await signUp("owner"));
	const save = jest.fn();
	render(<ShopPhotos save={save} />);
	device.photos = [
		{ width: 3024, height: 4032 },
		{ name: "text.jpg" },
		{ width: 640, height: 480, mimeType: "image/png" },
	];
	await tap("Add photo");
	await see(/cannot be read as a photo.*still save/);
	await screen.findByLabelText("Remove Photo 2");
	const [first, second] = screen.UNSAFE_getAllByType(Photo).map(({ props }) => props.url);
	await tap("Make photo 2 the cover");

	device.photos = [{ width: 4000, height: 2000 }];
	const answer = holdAnswers();
	await tap("Take photo");
	await screen.findByLabelText("Uploading photo");
	await tap("Save");
	answer();
	await waitFor(() => expect(save).toHaveBeenCalled());
	expect(save.mock.calls[0][0].photoUrls).toEqual([second, first, expect.any(String)]);
	expect(device.uploaded.map(({ width, height }) => [width, height].map(Math.round))).toEqual([
		[960, 1280],
		[640, 480],
		[1280, 640],
	]);
	expect(device.uploaded.map(({ format }) => format)).toEqual(["jpeg", "png", "jpeg"]);
	expect(device.bitmaps.size).toBe(0);
});

test("refused permission and a failed upload are explained; offline, the form keeps its text", async () => {
	const seeker = await signUp("seeker");
	const { id } = await makeResume(seeker);
	await openApp({ as: seeker, path: `resume/${id}` });
	device.photosAllowed = false;
	await tap("Add photo");
	await see(/Photo access is off/);

	Object.assign(device, { photosAllowed: true, photos: [{ width: 640, height: 480 }] });
	const { fetch: realFetch } = globalThis;
	const network = jest
		.spyOn(globalThis, "fetch")
		.mockImplementation((url, call) =>
			url.endsWith("/photos") ? Promise.reject(new Error("lost")) : realFetch(url, call),
		);
	await tap("Add photo");
	await see(/cannot be reached.*still save/);
	network.mockRestore();

	await type("Resume title", "New name");
	act(() => setOnline(false));
	await tap("Save");
	await see(/You are offline/);
	act(() => setOnline(true));
	await tap("Save");
	await waitFor(async () =>
		expect(await seeker.get(`/resumes/${id}`)).toMatchObject({
			title: "New name",
			photoUrl: null,
		}),
	);
});
