import type { StoragePath } from "./file-storage";
import type { StreamLocation } from "./stream-location";

export interface TransferOptions {
	outputPath: StoragePath;
	/** Aborting keeps the partial data, and rejects the transfer once it has stopped writing. */
	signal: AbortSignal;
	/** `bytesDone` includes the partial data that the transfer continued from. */
	onProgress(bytesDone: number): void;
}

/** Copies an HTTP response to a file without passing it through JavaScript. */
export interface DownloadTransport {
	/** Continues from the partial data for `outputPath`, or from 0 if the server sends the whole file. */
	transferFile(location: StreamLocation, options: TransferOptions): Promise<void>;
	/** Returns the offset that `transferFile` would continue from. */
	getPartialSizeBytes(outputPath: StoragePath): Promise<number>;
	/** Deletes the file at `outputPath` and any partial data that the system holds for it. */
	discardPartialData(outputPath: StoragePath): Promise<void>;
}
