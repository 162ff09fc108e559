import type { RangeReader } from "./range-reader";

export function createMemoryReader(bytes: Uint8Array): RangeReader {
	return {
		sizeBytes: bytes.length,
		readRange: async (offsetBytes, lengthBytes) =>
			bytes.subarray(offsetBytes, offsetBytes + lengthBytes),
		close: () => Promise.resolve(),
	};
}
