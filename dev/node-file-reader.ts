import { open } from "node:fs/promises";
import type { RangeReader } from "~/services/range-reader";

/** Opens a file of the development machine, for scripts, benchmarks and tests. */
export async function openFileReader(filePath: string): Promise<RangeReader> {
	const file = await open(filePath);
	const { size: sizeBytes } = await file.stat();
	return {
		sizeBytes,
		close: () => file.close(),
		async readRange(offsetBytes, lengthBytes) {
			const bytes = new Uint8Array(lengthBytes);
			const { bytesRead } = await file.read(bytes, 0, lengthBytes, offsetBytes);
			return bytes.subarray(0, bytesRead);
		},
	};
}
