import { describe, expect, it } from "vitest";
import { createHttpClient } from "~/services/http/http-client";
import { startTestHost } from "~test/factories/stand-in-host";
import { encodeHeadersInUrl } from "./header-parameter";

const httpClient = createHttpClient(fetch);

describe("the stand-in host", () => {
	it.each([
		["unreachable", "unreachable"],
		["refusing", "auth_failed"],
	] as const)("makes a request to a server that is %s fail with %s", async (faultMode, code) => {
		const host = await startTestHost();

		host.setFaultMode("links", faultMode);

		await expect(httpClient.sendRequest({ url: host.getUrl("links") })).rejects.toMatchObject({
			code,
		});
	});

	it.each(["slow", "hanging"] as const)(
		"holds back the answer of a %s server",
		async (faultMode) => {
			const host = await startTestHost();

			host.setFaultMode("links", faultMode);

			await expect(
				httpClient.sendRequest({ url: host.getUrl("links"), signal: AbortSignal.timeout(200) }),
			).rejects.toMatchObject({ name: "TimeoutError" });
		},
	);

	it("passes the headers in a URL to the server", async () => {
		const host = await startTestHost();
		const { href } = new URL("/kodi/a.mp4?id=1", host.getUrl("links"));

		const response = await httpClient.sendRequest({
			url: encodeHeadersInUrl({ url: href, headers: { "User-Agent": "Kodi" } }),
		});

		expect(response.status).toBe(200);
	});
});
