import type { Source } from "~/models/source";
import type { AppServices } from "~/services/app-services";
import type { SourceClient } from "~/services/source-client";
import { createFileSourceClient } from "../file-based/file-source-client";
import { loadSourceLogin } from "../source-login";
import type { WebDavShare } from "./propfind";
import { createWebDavFileTree } from "./webdav-file-tree";

export function createWebDavSourceClient(
	source: Source,
	{ httpClient, secureStore }: AppServices,
): SourceClient {
	let share: WebDavShare | undefined;
	const fileTree = createWebDavFileTree(httpClient, async () => {
		share ??= await loadSourceLogin(source, secureStore);
		return share;
	});
	return createFileSourceClient(fileTree);
}
