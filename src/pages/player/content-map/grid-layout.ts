import { type ContentMapRow, findRowIndex } from "~/domain/frames/content-map";

export interface GridRow extends ContentMapRow {
	offset: number;
	height: number;
}

export function layOutRows(
	rows: ContentMapRow[],
	tileHeight: number,
	headingHeight: number,
): GridRow[] {
	let endOffset = 0;
	return rows.map((row) => {
		const height = row.chapterIndex === null ? tileHeight : tileHeight + headingHeight;
		endOffset += height;
		return { ...row, height, offset: endOffset - height };
	});
}

/** Spreads each row's time range over its height. */
export function getOffsetAtTime(rows: GridRow[], timeSec: number): number {
	const row = rows[findRowIndex(rows, timeSec)];
	return row
		? row.offset + (row.height * (timeSec - row.startSec)) / (row.endSec - row.startSec)
		: 0;
}

/** The inverse of `getOffsetAtTime`, limited to the video's duration. */
export function getTimeAtOffset(rows: GridRow[], offset: number): number {
	const row = rows.findLast((candidate) => candidate.offset <= offset);
	return row
		? row.startSec + (row.endSec - row.startSec) * Math.min(1, (offset - row.offset) / row.height)
		: 0;
}
