import type { RangeReader } from "./range-reader";
import type { StreamLocation } from "./stream-location";

/** A file on an HTTP server. */
export interface HttpTarget {
	kind: "http";
	location: StreamLocation;
	/** Defaults to the extension in the URL. */
	extension?: string;
}

/** A file that a server produces while it sends it, so it has neither a length nor ranges. */
interface ConversionTarget {
	kind: "conversion";
	location: StreamLocation;
	extension: string;
	estimatedSizeBytes: number;
}

/** A file behind a protocol that only the app speaks. */
export interface ReaderTarget {
	kind: "reader";
	extension: string;
	sizeBytes: number;
	modifiedAtMs: number;
	openReader(signal: AbortSignal): Promise<RangeReader>;
}

/** Where the bytes of a download come from. */
export type DownloadTarget = HttpTarget | ConversionTarget | ReaderTarget;
