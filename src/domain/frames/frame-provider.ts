import PQueue from "p-queue";
import { clamp } from "~/formats/clamp";
import type { StoragePath } from "~/services/file-storage";
import { createObservableStore } from "~/services/observable-store";
import type { TimeThumbsLayout } from "~/services/time-thumbs";
import type { AppContext } from "../app-context";
import { getCachedFileUri } from "../cache/cache";

/** Phones have few hardware decoders, and playback needs one of them. */
const SHEET_CONCURRENCY = 2;

/** Where a video's frames come from. A frame that the device extracts is a sheet of one cell. */
export interface FrameSource {
	layout: TimeThumbsLayout;
	/** A frame's width divided by its height. */
	aspectRatio: number;
	cacheDirectory: StoragePath;
	writeSheet(sheetIndex: number, outputPath: StoragePath): Promise<void>;
}

/** One cell of the image at `uri`. */
export interface FrameLocation {
	uri: string;
	columnIndex: number;
	rowIndex: number;
}

/** Serves the frames of one video from its cache directory, and writes the sheets that it lacks. */
export class FrameProvider {
	private readonly cachedSheetIndexes = new Set<number>();
	private readonly store = createObservableStore({ cachedSheetCount: 0 });
	private readonly queue = new PQueue({ concurrency: SHEET_CONCURRENCY });
	private readonly framesPerSheet: number;

	/** Notifies after a sheet has been added to the cache. */
	readonly subscribe = this.store.subscribe;

	constructor(
		private readonly context: AppContext,
		readonly source: FrameSource,
	) {
		this.framesPerSheet = source.layout.columnCount * source.layout.rowCount;
	}

	/** Registers the sheets that an earlier playback cached. */
	async indexCache(): Promise<void> {
		const { cacheDirectory } = this.source;
		const files = await this.context.fileStorage.listFiles(cacheDirectory);
		for (const { path, sizeBytes } of files) {
			const sheetIndex = Number.parseInt(path.slice(cacheDirectory.length + 1), 10);
			// An interrupted write leaves a file with another name.
			if (sizeBytes > 0 && path === this.getSheetPath(sheetIndex)) {
				this.cachedSheetIndexes.add(sheetIndex);
			}
		}
	}

	/** Returns the index of the last frame at or before `timeSec`. */
	getFrameIndex(timeSec: number): number {
		const { intervalSec, frameCount } = this.source.layout;
		return Math.min(Math.floor(timeSec / intervalSec), frameCount - 1);
	}

	isCached(frameIndex: number): boolean {
		return this.cachedSheetIndexes.has(this.getSheetIndex(frameIndex));
	}

	/** Returns null if no frame is cached. */
	findNearestCachedIndex(frameIndex: number): number | null {
		let nearestIndex: number | null = null;
		for (const sheetIndex of this.cachedSheetIndexes) {
			const firstIndex = sheetIndex * this.framesPerSheet;
			const candidateIndex = clamp(frameIndex, firstIndex, firstIndex + this.framesPerSheet - 1);
			if (
				nearestIndex === null ||
				Math.abs(candidateIndex - frameIndex) < Math.abs(nearestIndex - frameIndex)
			) {
				nearestIndex = candidateIndex;
			}
		}
		return nearestIndex;
	}

	locateFrame(frameIndex: number): FrameLocation {
		const { columnCount } = this.source.layout;
		const cellIndex = frameIndex % this.framesPerSheet;
		return {
			uri: this.context.fileStorage.getUri(this.getSheetPath(this.getSheetIndex(frameIndex))),
			columnIndex: cellIndex % columnCount,
			rowIndex: Math.floor(cellIndex / columnCount),
		};
	}

	/** Caches the frame. Aborting `signal` drops a request that is still queued. */
	loadFrame(frameIndex: number, signal?: AbortSignal): Promise<void> {
		// p-queue's own `signal` option would start the next task while the decoder is still busy.
		return this.queue.add(async () => {
			if (signal?.aborted || this.isCached(frameIndex)) {
				return;
			}
			const sheetIndex = this.getSheetIndex(frameIndex);
			const path = this.getSheetPath(sheetIndex);
			await getCachedFileUri(this.context, path, () => this.source.writeSheet(sheetIndex, path));
			this.cachedSheetIndexes.add(sheetIndex);
			this.store.update({ cachedSheetCount: this.cachedSheetIndexes.size });
		});
	}

	private getSheetIndex(frameIndex: number): number {
		return Math.floor(frameIndex / this.framesPerSheet);
	}

	private getSheetPath(sheetIndex: number): StoragePath {
		return `${this.source.cacheDirectory}/${sheetIndex}.jpg`;
	}
}
