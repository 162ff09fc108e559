import { rejectOnAbort } from "~/services/cancellation";
import type { RangeReader } from "~/services/range-reader";
import type { SmbCredentials, SmbLocation, SmbShare } from "~/services/smb-share";
import { joinTreePath } from "../file-based/tree-path";
import { connectShare, type SmbPlatform } from "./connect-share";
import { listSmbDirectory } from "./list-directory";
import { createRangeServer } from "./range-server/range-server";
import { ShareConnector } from "./share-connector";
import { openSmbFileReader } from "./smb-file-reader";

export function createSmbFileTree(
	platform: SmbPlatform,
	location: SmbLocation,
	credentials: SmbCredentials,
): SmbShare {
	const connector = new ShareConnector(
		() => connectShare(platform, location, credentials),
		platform.startTimer,
	);
	const rangeServer = createRangeServer(platform, openReader);
	const getSharePath = (path: string): string => joinTreePath(location.directory, path);

	async function openReader(path: string, signal?: AbortSignal): Promise<RangeReader> {
		signal?.throwIfAborted();
		return openSmbFileReader(connector, getSharePath(path));
	}

	return {
		listDirectory(path, signal) {
			const pendingEntries = connector.runOperation((connection) =>
				listSmbDirectory(connection, getSharePath(path), signal),
			);
			// Other operations share the connection and its handshake, so an abort ends only the wait.
			return rejectOnAbort(pendingEntries, signal);
		},
		openReader,
		async getStreamUrl(path) {
			// A player reports every HTTP failure alike, so the cause is detected here.
			const reader = await openReader(path);
			void reader.close();
			return { url: await rangeServer.getFileUrl(path) };
		},
		isOpen: () => connector.isOpen(),
		close() {
			rangeServer.close();
			connector.close();
		},
	};
}
