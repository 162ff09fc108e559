import type { FileTree } from "~/services/file-tree";
import type { HttpClient } from "~/services/http/http-client";
import { openHttpReader } from "~/services/http/http-reader";
import type { StreamLocation } from "~/services/stream-location";
import { getResourceLocation, listWebDavDirectory, type WebDavShare } from "./propfind";

/** `loadShare` is asynchronous because the password comes from the keychain. */
export function createWebDavFileTree(
	httpClient: HttpClient,
	loadShare: () => Promise<WebDavShare>,
): FileTree {
	async function locatePath(path: string): Promise<StreamLocation> {
		return getResourceLocation(await loadShare(), path);
	}

	return {
		listDirectory: async (path, signal) =>
			listWebDavDirectory(httpClient, await locatePath(path), signal),
		openReader: async (path, signal) => openHttpReader(httpClient, await locatePath(path), signal),
		getStreamUrl: locatePath,
	};
}
