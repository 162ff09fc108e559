import type { RangeReader } from "~/services/range-reader";

export function createBlobReader(blob: Blob): RangeReader {
	return {
		sizeBytes: blob.size,
		readRange: async (offsetBytes, lengthBytes) =>
			new Uint8Array(await blob.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
		close: () => Promise.resolve(),
	};
}
