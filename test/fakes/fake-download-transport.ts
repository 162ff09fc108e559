import { rejectOnAbort } from "~/services/cancellation";
import type { DownloadTransport } from "~/services/download-transport";
import type { FileStorage } from "~/services/file-storage";
import { createStatusError, createTransportError } from "~/services/http/http-errors";

export type FetchResponse = (url: string, options: RequestInit) => Promise<Response>;

/** Streams a response into its output file, and continues from that file's size, as Android does. */
export function createFakeDownloadTransport(
	fetchResponse: FetchResponse,
	fileStorage: FileStorage,
): DownloadTransport {
	return {
		getPartialSizeBytes: async (path) => (await fileStorage.getFile(path))?.sizeBytes ?? 0,
		discardPartialData: (path) => fileStorage.deletePath(path),
		async transferFile(location, { outputPath, signal, onProgress }) {
			const throwTransportError = (error: unknown): never => {
				throw createTransportError(location, error);
			};
			let bytesDone = await this.getPartialSizeBytes(outputPath);
			const headers = {
				...location.headers,
				...(bytesDone > 0 && { Range: `bytes=${bytesDone}-` }),
			};
			const response = await fetchResponse(location.url, { headers, signal }).catch(
				throwTransportError,
			);
			if (!response.ok || !response.body) {
				throw createStatusError(location, response.status);
			}
			if (response.status !== 206) {
				await fileStorage.deletePath(outputPath);
				bytesDone = 0;
			}
			const reader = response.body.getReader();
			const readChunk = () => rejectOnAbort(reader.read().catch(throwTransportError), signal);
			for (let chunk = await readChunk(); !chunk.done; chunk = await readChunk()) {
				await fileStorage.appendFile(outputPath, chunk.value);
				bytesDone += chunk.value.length;
				onProgress(bytesDone);
			}
		},
	};
}
