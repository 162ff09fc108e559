import { createMemoryReader } from "~/services/memory-reader";
import type { RangeReader } from "~/services/range-reader";

export interface CountingReader extends RangeReader {
	readonly totals: { readCount: number; readBytes: number };
}

export function createCountingReader(bytes: Uint8Array): CountingReader {
	const reader = createMemoryReader(bytes);
	const totals = { readCount: 0, readBytes: 0 };
	return {
		...reader,
		totals,
		async readRange(offsetBytes, lengthBytes) {
			const range = await reader.readRange(offsetBytes, lengthBytes);
			totals.readCount++;
			totals.readBytes += range.length;
			return range;
		},
	};
}
