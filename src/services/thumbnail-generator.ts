import type { StoragePath } from "./file-storage";
import type { StreamLocation } from "./stream-location";

export interface ThumbnailRequest {
	stream: StreamLocation;
	timeSec: number;
	/** Upper bound for the image's longer side. */
	maxSizePx: number;
	outputPath: StoragePath;
}

export interface ThumbnailGenerator {
	/** Writes one frame as a JPEG file. Rejects if the system cannot decode the video. */
	generateThumbnail(request: ThumbnailRequest): Promise<void>;
}
