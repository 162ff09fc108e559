import { describe, expect, it, vi } from "vitest";
import { getSource } from "~/database/source-repository";
import { syncSource } from "~/domain/sync/sync-source";
import { getErrorCode } from "~/models/app-error";
import { addMediaServer, PRODUCTS } from "~test/factories/media-servers";

function isJpeg(bytes: Uint8Array | undefined): boolean {
	return bytes?.[0] === 0xff && bytes[1] === 0xd8 && bytes.at(-1) === 0xd9;
}

describe.each(PRODUCTS)("the client of %s", (product) => {
	it("reads a poster", async () => {
		const { client, getEntry } = await addMediaServer(product);
		const { item } = await getEntry("The Keeper");

		expect(await client.readArtwork?.(item.posterPath ?? "")).toSatisfy(isJpeg);
	});

	it("separates chapters from intro and outro markers", async () => {
		const { client, getEntry } = await addMediaServer(product);

		const timeline = await client.getTimeline?.((await getEntry("Departure")).item);

		expect(timeline).toEqual({
			chapters: [
				{ startSec: 0, title: "Opening" },
				{ startSec: 60, title: "Setting out" },
				{ startSec: 540, title: "The long night" },
				{ startSec: 990, title: "Credits" },
			],
			skipRanges: [
				{ kind: "intro", startSec: 5, endSec: 55 },
				{ kind: "outro", startSec: 1000, endSec: 1080 },
			],
		});
	});

	it("reads time thumbnails", async () => {
		const { client, getEntry } = await addMediaServer(product);

		const thumbs = await client.getTimeThumbs?.((await getEntry("Departure")).item);

		expect(thumbs).toMatchObject({ intervalSec: 10, frameCount: 108 });
		expect(await thumbs?.readSheet(1)).toSatisfy(isJpeg);
	});

	it("returns null for a video without time thumbnails", async () => {
		const { client, getEntry } = await addMediaServer(product);

		expect(await client.getTimeThumbs?.((await getEntry("Race day")).item)).toBeNull();
	});

	it("sends no token after a redirect to another origin", async () => {
		const { context, client, getEntry, interceptRequests } = await addMediaServer(product);
		context.network.mountServer("https://cdn.example", () => new Response("image"));
		interceptRequests(() => Response.redirect("https://cdn.example/poster.jpg"));

		await client.readArtwork?.((await getEntry("The Keeper")).item.posterPath ?? "");

		const redirected = context.network.requests.at(-1);
		expect(redirected?.url).toBe("https://cdn.example/poster.jpg");
		expect([...(redirected?.headers.keys() ?? [])]).toEqual(["accept"]);
	});
});

describe.each(PRODUCTS)("the status of %s", (product) => {
	it.each([
		["unreachable", () => Promise.reject(new Error("Connection refused"))],
		["auth_failed", () => new Response(null, { status: 401 })],
		["auth_failed", () => new Response(null, { status: 403 })],
	])("becomes %s when every request fails accordingly", async (expectedStatus, respond) => {
		const { context, source, interceptRequests } = await addMediaServer(product);
		interceptRequests(respond);

		await Promise.allSettled([syncSource(context, source.id)]);

		expect((await getSource(context.database, source.id)).status).toBe(expectedStatus);
	});

	it("stays ok after 15 s without an answer", async () => {
		const { context, source, interceptRequests } = await addMediaServer(product);
		vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldAdvanceTime: true });
		interceptRequests(async ({ signal }) => {
			vi.advanceTimersByTime(15_000);
			throw signal.reason;
		});

		const errorCode = await syncSource(context, source.id).catch(getErrorCode);

		expect(errorCode).toBe("timeout");
		expect((await getSource(context.database, source.id)).status).toBe("ok");
	});
});

describe("differences between the products", () => {
	it("stores Jellyfin's blurhash", async () => {
		const { getEntry } = await addMediaServer("jellyfin");

		expect((await getEntry("The Keeper")).item.blurhash).toHaveLength(36);
	});

	it("reads chapters from Jellyfin 10.9, which has no media segments", async () => {
		const { client, getEntry } = await addMediaServer("jellyfin", "10.9.11");

		const timeline = await client.getTimeline?.((await getEntry("Departure")).item);

		expect(timeline).toMatchObject({ chapters: { length: 4 }, skipRanges: [] });
	});

	it("reads a BIF frame from an Emby server that ignores ranges", async () => {
		const { client, getEntry, interceptRequests } = await addMediaServer("emby");
		interceptRequests(({ headers }) => void headers.delete("Range"));

		const thumbs = await client.getTimeThumbs?.((await getEntry("Departure")).item);

		expect(await thumbs?.readSheet(107)).toSatisfy(isJpeg);
	});
});
