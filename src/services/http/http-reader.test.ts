import { describe, expect, it } from "vitest";
import { createHttpClient } from "./http-client";
import { openHttpReader } from "./http-reader";

describe("openHttpReader on a server that ignores Range", () => {
	function openReader(sizeBytes: number) {
		const headers = { "Content-Length": String(sizeBytes) };
		const httpClient = createHttpClient(
			async () => new Response(new Uint8Array(sizeBytes), { headers }),
		);
		return openHttpReader(httpClient, { url: "https://nas.test/poster.jpg" });
	}

	it.each([0, 100, 200_000])("reads a whole file of %i bytes", async (sizeBytes) => {
		const reader = await openReader(sizeBytes);

		expect(await reader.readRange(0, reader.sizeBytes)).toHaveLength(sizeBytes);
	});

	it("fails instead of returning the bytes of another offset", async () => {
		const reader = await openReader(200_000);

		await expect(reader.readRange(100_000, 10)).rejects.toMatchObject({
			code: "range_unsupported",
		});
	});
});
