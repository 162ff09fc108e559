/** Frames at a fixed interval, packed row by row into sheets. A sheet may hold a single frame. */
export interface TimeThumbsLayout {
	intervalSec: number;
	frameCount: number;
	columnCount: number;
	rowCount: number;
}

export interface TimeThumbs extends TimeThumbsLayout {
	/** Returns one sheet as a JPEG file. The last sheet has the full size. */
	readSheet(sheetIndex: number, signal?: AbortSignal): Promise<Uint8Array>;
}
