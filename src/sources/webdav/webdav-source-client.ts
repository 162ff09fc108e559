import { AppError } from "~/models/app-error";
import type { Source } from "~/models/source";
import type { AppServices } from "~/services/app-services";
import type { SecureStore } from "~/services/secure-store";
import type { SourceClient } from "~/services/source-client";
import { createFileSourceClient } from "../file-based/file-source-client";
import type { WebDavShare } from "./propfind";
import { createWebDavFileTree } from "./webdav-file-tree";

export function createWebDavSourceClient(
	source: Source,
	{ httpClient, secureStore }: AppServices,
): SourceClient {
	let share: WebDavShare | undefined;
	const fileTree = createWebDavFileTree(httpClient, async () => {
		share ??= await loadShare(source, secureStore);
		return share;
	});
	return createFileSourceClient(fileTree);
}

async function loadShare(
	{ id, baseUrl, username, keychainKey }: Source,
	secureStore: SecureStore,
): Promise<WebDavShare> {
	const password = keychainKey && (await secureStore.getSecret(keychainKey));
	if (baseUrl === null || password === null) {
		throw new AppError("auth_failed", `Source id=${id} has no baseUrl or no keychain entry`);
	}
	return { baseUrl, username: username ?? "", password };
}
