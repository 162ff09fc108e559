import { describe, expect, it, vi } from "vitest";
import { createMemoryReader } from "~/services/memory-reader";
import { copyRange } from "./copy-range";

const FILE_BYTES = 8 * 1024 * 1024;
const WHOLE_FILE = { startOffset: 0, endOffset: FILE_BYTES };

describe("copyRange", () => {
	it("stops at the read-ahead limit when a write fails", async () => {
		const reader = createMemoryReader(new Uint8Array(FILE_BYTES));
		const readRange = vi.spyOn(reader, "readRange");

		await Promise.allSettled([
			copyRange(reader, WHOLE_FILE, () => Promise.reject(new Error("Socket closed"))),
		]);

		expect(readRange).toHaveBeenCalledTimes(4);
	});

	it("rejects with the error of a failed read", async () => {
		const reader = createMemoryReader(new Uint8Array(FILE_BYTES));
		vi.spyOn(reader, "readRange").mockRejectedValue(new Error("Read failed"));

		await expect(copyRange(reader, WHOLE_FILE, () => Promise.resolve())).rejects.toThrow(
			"Read failed",
		);
	});
});
