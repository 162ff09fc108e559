import { concatBytes } from "@noble/hashes/utils.js";
import PQueue from "p-queue";
import type { Timeline } from "~/models/timeline";
import { rejectOnAbort } from "~/services/cancellation";
import type { FileStorage, StoragePath } from "~/services/file-storage";
import { readAndClose } from "~/services/range-reader";
import { readJsonFile, readOptionalFile, writeJsonFile } from "~/services/stored-files";
import type { TimeThumbs, TimeThumbsLayout } from "~/services/time-thumbs";
import { getArtworkFileName } from "../../thumbnails/artwork-file-name";

/** An Emby sheet is one frame, so a film has hundreds. */
const SHEETS_PER_WRITE = 32;
const SHEET_CONCURRENCY = 4;

interface SheetIndex extends TimeThumbsLayout {
	/** Where each sheet ends in the one file that holds them all. */
	endOffsets: number[];
}

/** The artwork, timeline and time thumbnails of one download. A read returns null for a missing one. */
export class ExtrasStore {
	constructor(
		private readonly fileStorage: FileStorage,
		private readonly directory: StoragePath,
	) {}

	readArtwork(artworkPath: string): Promise<Uint8Array | null> {
		return readOptionalFile(this.fileStorage, this.getPath(getArtworkFileName(artworkPath)));
	}

	writeArtwork(artworkPath: string, bytes: Uint8Array): Promise<void> {
		return this.fileStorage.writeFile(this.getPath(getArtworkFileName(artworkPath)), bytes);
	}

	readTimeline(): Promise<Timeline | null> {
		return readJsonFile(this.fileStorage, this.getPath("timeline.json"));
	}

	writeTimeline(timeline: Timeline): Promise<void> {
		return writeJsonFile(this.fileStorage, this.getPath("timeline.json"), timeline);
	}

	async readTimeThumbs(): Promise<TimeThumbs | null> {
		const index = await readJsonFile<SheetIndex>(this.fileStorage, this.getPath("sheets.json"));
		if (!index) {
			return null;
		}
		const { endOffsets, ...layout } = index;
		return { ...layout, readSheet: (sheetIndex) => this.readSheet(endOffsets, sheetIndex) };
	}

	/** Writes the index last, so that an incomplete set of sheets is never read. */
	async writeTimeThumbs({ readSheet, ...layout }: TimeThumbs, signal: AbortSignal): Promise<void> {
		const sheetsPath = this.getPath("sheets.bin");
		const sheetCount = Math.ceil(layout.frameCount / (layout.columnCount * layout.rowCount));
		const endOffsets: number[] = [];
		const queue = new PQueue({ concurrency: SHEET_CONCURRENCY });
		await this.fileStorage.deletePath(sheetsPath);
		while (endOffsets.length < sheetCount) {
			const length = Math.min(SHEETS_PER_WRITE, sheetCount - endOffsets.length);
			const reads = Array.from({ length }, (_, index) =>
				queue.add(() => readSheet(endOffsets.length + index, signal)),
			);
			const sheets = await rejectOnAbort(Promise.all(reads), signal).finally(() => queue.clear());
			await this.fileStorage.appendFile(sheetsPath, concatBytes(...sheets));
			for (const sheet of sheets) {
				endOffsets.push((endOffsets.at(-1) ?? 0) + sheet.length);
			}
		}
		await writeJsonFile(this.fileStorage, this.getPath("sheets.json"), { ...layout, endOffsets });
	}

	private async readSheet(endOffsets: number[], sheetIndex: number): Promise<Uint8Array> {
		const startOffset = endOffsets[sheetIndex - 1] ?? 0;
		const endOffset = endOffsets[sheetIndex];
		if (endOffset === undefined) {
			throw new RangeError(`sheetIndex=${sheetIndex} exceeds sheetCount=${endOffsets.length}`);
		}
		return readAndClose(this.fileStorage.openReader(this.getPath("sheets.bin")), (reader) =>
			reader.readRange(startOffset, endOffset - startOffset),
		);
	}

	private getPath(fileName: string): StoragePath {
		return `${this.directory}/${fileName}`;
	}
}
