// These stand in for the native code that a photo passes through on its way to the real server. An
// image's `uri` is a description of it in JSON.
jest.mock("expo-image-picker", () => {
	const { device } = require("./device");
	async function launch() {
		if (!device.photosAllowed) throw new Error("Missing permission");
		const assets = device.photos.map((photo) => ({
			uri: JSON.stringify(photo),
			mimeType: photo.mimeType,
		}));
		return assets.length > 0 ? { assets } : { canceled: true, assets: null };
	}
	return {
		requestCameraPermissionsAsync: async () => ({ granted: device.photosAllowed }),
		launchImageLibraryAsync: launch,
		launchCameraAsync: launch,
	};
});

jest.mock("expo-image-manipulator", () => {
	const { device } = require("./device");
	function inNativeMemory(object) {
		device.bitmaps.add(object);
		return Object.assign(object, { release: () => device.bitmaps.delete(object) });
	}
	function manipulate(uri) {
		let image = JSON.parse(uri);
		return inNativeMemory({
			resize({ width, height }) {
				const scale = width ? width / image.width : height / image.height;
				image = { ...image, width: image.width * scale, height: image.height * scale };
				return this;
			},
			async renderAsync() {
				if (!image.width) throw new Error("Could not load the image");
				const saveAsync = async ({ format }) => ({ uri: JSON.stringify({ ...image, format }) });
				return inNativeMemory({ ...image, saveAsync });
			},
		});
	}
	return { SaveFormat: { JPEG: "jpeg", PNG: "png" }, ImageManipulator: { manipulate } };
});

// React Native's FormData takes a file by its `uri`, and its XMLHttpRequest sends it.
globalThis.FormData = class extends FormData {
	append(name, value, ...rest) {
		if (!value.uri) return super.append(name, value, ...rest);
		require("./device").device.uploaded.push(JSON.parse(value.uri));
		super.append(
			name,
			new Blob([require("../../../tests/support/fixtures").TINY_IMAGE]),
			value.name,
		);
	}
};

globalThis.XMLHttpRequest = class {
	headers = {};
	upload = {};
	open = (method, url) => Object.assign(this, { method, url });
	setRequestHeader = (name, value) => (this.headers[name] = value);

	async send(body) {
		this.upload.onprogress({ loaded: 1, total: 2 });
		const { method, url, headers } = this;
		const answer = await fetch(url, { method, headers, body }).catch(() => null);
		Object.assign(this, { status: answer?.status, response: await answer?.json() });
		this.onloadend();
	}
};
