import type { RowRange } from "~/database/media-entry-repository";

/** More rows than a tablet shows at once. */
const PAGE_SIZE = 48;

export function getPageIndex(rowIndex: number): number {
	return Math.floor(rowIndex / PAGE_SIZE);
}

/** Returns the rows that stay loaded while `pageIndex` is visible: that page and its neighbours. */
export function getWindowRange(pageIndex: number): RowRange {
	const offset = Math.max(0, pageIndex - 1) * PAGE_SIZE;
	return { offset, limit: (pageIndex + 2) * PAGE_SIZE - offset };
}

/** Returns the list up to the end of the window, with null for each row before `range.offset`. */
export function expandWindow<Row>(range: RowRange, windowRows: Row[]): (Row | null)[] {
	return new Array<Row | null>(range.offset).fill(null).concat(windowRows);
}
