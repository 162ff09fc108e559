import { parseAccountName, parseSmbAddress } from "~/formats/addresses/smb-address";
import type { Source } from "~/models/source";
import type { AppServices } from "~/services/app-services";
import type { FileTree } from "~/services/file-tree";
import type { SmbShare } from "~/services/smb-share";
import type { SourceClient } from "~/services/source-client";
import { createFileSourceClient } from "../file-based/file-source-client";
import { getReaderTarget } from "../file-based/reader-target";
import { loadSourceLogin } from "../source-login";
import { LazyResource } from "./lazy-resource";

export function createSmbSourceClient(source: Source, services: AppServices): SourceClient {
	const share = new LazyResource(() => openStoredShare(source, services));
	const fileTree: FileTree = {
		listDirectory: async (path, signal) => (await share.getValue()).listDirectory(path, signal),
		openReader: async (path, signal) => (await share.getValue()).openReader(path, signal),
		getStreamUrl: async (path) => (await share.getValue()).getStreamUrl(path),
	};
	return {
		...createFileSourceClient(fileTree),
		// A transfer from the loopback server would restart whenever iOS suspends the app.
		getDownloadTarget: (item, _choice, signal) => getReaderTarget(fileTree, item, signal),
		close: async () => share.close(),
	};
}

async function openStoredShare(source: Source, services: AppServices): Promise<SmbShare> {
	const { baseUrl, username, password } = await loadSourceLogin(source, services.secureStore);
	return services.openSmbShare(parseSmbAddress(baseUrl).location, {
		...parseAccountName(username),
		password,
	});
}
