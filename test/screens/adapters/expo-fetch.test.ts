import { fetch } from "expo/fetch";
import { fetchWithoutCache } from "~/adapters/expo-fetch";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

describe("fetchWithoutCache", () => {
	it("adds Cache-Control to the request's own options", async () => {
		const options = { credentials: "omit", redirect: "manual" } as const;

		await fetchWithoutCache("https://nas.test", { ...options, headers: { Depth: "1" } });

		expect(fetch).toHaveBeenCalledWith("https://nas.test", {
			...options,
			headers: { Depth: "1", "Cache-Control": "no-cache, no-store" },
		});
	});
});
