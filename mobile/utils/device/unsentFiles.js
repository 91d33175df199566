// A phone's picker copies a photo into the app's cache, where it outlasts a restart. So unlike a
// browser, a phone has nothing more to keep.
export const keepFile = async () => {};

export const openFile = async (uri) => uri;

export const dropFiles = async () => {};

export const dropFilesExcept = async () => {};
