import { beforeEach, describe, expect, it, vi } from "vitest";
import { createHttpClient, type Fetch } from "./http-client";
import type { HttpRequest } from "./http-request";

const url = "https://nas.test/secret-path?token=secret-token";
const headers = { Authorization: "Basic c2VjcmV0", "X-Emby-Token": "secret", Range: "bytes=0-9" };

function createFetch(...responses: Response[]) {
	return vi.fn<Fetch>(async () => responses.shift() ?? new Response("video"));
}

function createRedirect(location: string, status = 302): Response {
	return new Response(null, { status, headers: { Location: location } });
}

function sendRequest(fetch: Fetch, request: Partial<HttpRequest> = {}) {
	return createHttpClient(fetch).sendRequest({ url, ...request });
}

const fetchUntilAborted: Fetch = (_url, { signal }) =>
	new Promise((_resolve, reject) =>
		signal?.addEventListener("abort", () => reject(new Error("fetch failed: canceled"))),
	);

describe("failures", () => {
	it.each([
		[401, "auth_failed"],
		[403, "forbidden"],
		[404, "not_found"],
		[418, "invalid_response"],
		[500, "server_error"],
		[502, "unreachable"],
		[504, "timeout"],
	])("maps status %i to %s", async (status, code) => {
		await expect(sendRequest(createFetch(new Response(null, { status })))).rejects.toMatchObject({
			code,
		});
	});

	it("returns a status that is in acceptedStatuses", async () => {
		const fetch = createFetch(new Response(null, { status: 401 }));

		expect(await sendRequest(fetch, { acceptedStatuses: [401] })).toMatchObject({ status: 401 });
	});

	it.each([
		["The certificate for this server is invalid.", "certificate_invalid"],
		["SSLHandshakeException: java.security.cert.CertPathValidatorException", "certificate_invalid"],
		["javax.net.ssl.SSLPeerUnverifiedException: Hostname nas not verified", "certificate_invalid"],
		["javax.net.ssl.SSLException: Unable to parse TLS packet header", "unreachable"],
		[
			"Das Zertifikat für diesen Server ist ungültig. (NSURLErrorDomain -1202)",
			"certificate_invalid",
		],
		["Could not connect to the server. (NSURLErrorDomain -1004)", "unreachable"],
	])("maps the native error %j to %s", async (message, code) => {
		const fetch = () => Promise.reject(new Error(`fetch failed: ${message}`));

		await expect(sendRequest(fetch)).rejects.toMatchObject({ code });
	});

	it("keeps the path and query out of the error", async () => {
		const fetch = () => Promise.reject(new Error(`Cannot load ${url}`));

		const error = await sendRequest(fetch).catch((reason) => reason);

		expect(`${error.message} ${error.cause}`).not.toContain("secret");
	});

	it("rejects with the reason of an aborted signal", async () => {
		const controller = new AbortController();
		const response = sendRequest(fetchUntilAborted, { signal: controller.signal });

		controller.abort();

		await expect(response).rejects.toBe(controller.signal.reason);
	});
});

describe("timeout", () => {
	beforeEach(() => void vi.useFakeTimers());

	it.each([
		[14_999, undefined],
		[15_000, "timeout"],
	])("after %i ms without an answer, the error code is %s", async (elapsedMs, expectedCode) => {
		const onError = vi.fn();
		sendRequest(fetchUntilAborted).catch(onError);

		await vi.advanceTimersByTimeAsync(elapsedMs);

		expect(onError.mock.lastCall?.[0].code).toBe(expectedCode);
	});

	it("restarts whenever a chunk of the body arrives", async () => {
		const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
		const fetch = createFetch(new Response(readable));
		void sendRequest(fetch);

		await vi.advanceTimersByTimeAsync(10_000);
		await writable.getWriter().write(new Uint8Array(1));
		await vi.advanceTimersByTimeAsync(10_000);

		expect(fetch.mock.lastCall?.[1].signal?.aborted).toBe(false);
	});
});

describe("redirects", () => {
	it("keeps the method and credentials within the origin", async () => {
		const fetch = createFetch(createRedirect("/dav/", 301));

		await sendRequest(fetch, { method: "PROPFIND", headers });

		expect(fetch.mock.lastCall).toMatchObject([
			"https://nas.test/dav/",
			{ method: "PROPFIND", headers },
		]);
	});

	it.each(["https://cdn.test/", "http://nas.test/", "https://nas.test:8443/"])(
		"sends no credentials to %s",
		async (location) => {
			const fetch = createFetch(createRedirect(location));

			await sendRequest(fetch, { headers });

			expect(fetch.mock.lastCall?.[1].headers).toEqual({ Range: "bytes=0-9" });
		},
	);

	it("refuses to repeat a POST at another origin", async () => {
		const fetch = createFetch(createRedirect("https://other.test/", 307));

		await expect(sendRequest(fetch, { method: "POST", body: "secret" })).rejects.toMatchObject({
			code: "invalid_response",
		});
	});

	it.each(["file:///video.mp4", url])(
		"refuses endless or non-HTTP redirects to %s",
		async (location) => {
			await expect(sendRequest(async () => createRedirect(location))).rejects.toMatchObject({
				code: "invalid_response",
			});
		},
	);
});

describe("maxBodyBytes", () => {
	const fetchEndlessBody: Fetch = async () =>
		new Response(
			new ReadableStream({ pull: (controller) => controller.enqueue(new Uint8Array(64)) }),
		);

	it("fails on a longer body", async () => {
		await expect(sendRequest(fetchEndlessBody, { maxBodyBytes: 100 })).rejects.toMatchObject({
			code: "too_large",
		});
	});

	it("defaults to 64 MiB", async () => {
		const fetch = createFetch(new Response(new Uint8Array(64 * 1024 * 1024 + 1)));

		await expect(sendRequest(fetch)).rejects.toMatchObject({ code: "too_large" });
	});

	it("truncates a longer body with allowsTruncation", async () => {
		const response = await sendRequest(fetchEndlessBody, {
			maxBodyBytes: 100,
			allowsTruncation: true,
		});

		expect(response.body).toHaveLength(100);
	});
});
