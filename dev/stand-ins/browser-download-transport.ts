import { waitForDelay } from "~/services/delay";
import type { DownloadTransport } from "~/services/download-transport";
import type { FileStorage } from "~/services/file-storage";
import type { HttpClient } from "~/services/http/http-client";

const RANGE_LENGTH_BYTES = 128 * 1024;
/** The samples are small. This makes a transfer last long enough to be watched and paused. */
const RANGE_INTERVAL_MS = 200;

/** Requests one range at a time, so that a change on the control page reaches a running transfer. */
export function createBrowserDownloadTransport(
	httpClient: HttpClient,
	fileStorage: FileStorage,
): DownloadTransport {
	return {
		getPartialSizeBytes: async (path) => (await fileStorage.getFile(path))?.sizeBytes ?? 0,
		discardPartialData: (path) => fileStorage.deletePath(path),
		async transferFile({ url, headers }, { outputPath, signal, onProgress }) {
			let offsetBytes = await this.getPartialSizeBytes(outputPath);
			let sizeBytes = Number.POSITIVE_INFINITY;
			while (offsetBytes < sizeBytes) {
				const range = `bytes=${offsetBytes}-${offsetBytes + RANGE_LENGTH_BYTES - 1}`;
				const response = await httpClient.sendRequest({
					url,
					headers: { ...headers, Range: range },
					signal,
				});
				const contentRange = response.headers.get("Content-Range");
				if (contentRange === null) {
					await fileStorage.writeFile(outputPath, response.body);
					return;
				}
				await fileStorage.appendFile(outputPath, response.body);
				sizeBytes = Number(contentRange.split("/")[1]);
				offsetBytes += response.body.length;
				onProgress(offsetBytes);
				await waitForDelay(RANGE_INTERVAL_MS);
			}
		},
	};
}
