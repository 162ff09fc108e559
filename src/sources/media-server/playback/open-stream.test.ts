import { describe, expect, it } from "vitest";
import { AV_PLAYER_PROFILE, EXO_PLAYER_PROFILE } from "~/adapters/playback/player-profiles";
import type { StreamOptions } from "~/services/media-stream";
import type { CatalogVersion, Product } from "~dev/servers/media-server/catalog";
import { addMediaServer, PRODUCTS } from "~test/factories/media-servers";

const PROFILES = { ios: AV_PLAYER_PROFILE, android: EXO_PLAYER_PROFILE };
const DTS_AUDIO = [{ codec: "dts", language: "eng", channelCount: 6 }];

/** Returns a server whose movie with two versions has `changes` applied to the first. */
async function createMovieFixture(product: Product, changes: Partial<CatalogVersion> = {}) {
	const server = await addMediaServer(product);
	const { item } = await server.getEntry("Low Tide");
	const movie = server.state.catalog.getItemByName("Low Tide");
	movie.versions = movie.versions.map((version, index) =>
		index === 0 ? { ...version, ...changes } : version,
	);
	return {
		...server,
		item,
		openStream: (options?: StreamOptions) => server.client.getStreamUrl(item, options),
	};
}

describe.each(PRODUCTS)("getStreamUrl on %s", (product) => {
	it.each([
		["ios", { container: "mp4" }, "original"],
		["ios", { container: "mkv" }, "remux"],
		["android", { container: "mkv" }, "original"],
		["android", { audioTracks: DTS_AUDIO }, "remux"],
		["ios", { videoCodec: "vp9" }, "transcode"],
		["android", { videoCodec: "mpeg2video" }, "transcode"],
	] as const)("on %s delivers %j as %s", async (platform, changes, expectedDelivery) => {
		const { context, openStream } = await createMovieFixture(product, changes);
		context.deviceInfo.playerProfile = PROFILES[platform];

		const { session } = await openStream();

		expect(session?.delivery).toBe(expectedDelivery);
	});

	it.each(["remux", "transcode"] as const)("falls back to an HLS %s", async (bestDelivery) => {
		const { openStream } = await createMovieFixture(product);

		const stream = await openStream({ bestDelivery });

		expect(stream).toMatchObject({ contentType: "hls", session: { delivery: bestDelivery } });
	});

	it.each(["original", "remux"] as const)(
		"authorizes the %s by its URL alone",
		async (bestDelivery) => {
			const { app, openStream } = await createMovieFixture(product);

			const { url, headers } = await openStream({ bestDelivery });

			expect(headers).toBeUndefined();
			expect((await app.request(url)).status).toBe(200);
		},
	);

	it("streams the chosen version", async () => {
		const { app, state, item, openStream } = await createMovieFixture(product);

		await app.request((await openStream({ versionId: item.formats[1]?.versionId })).url);

		expect([...state.activeEncodings.values()]).toMatchObject([{ versionName: "Restored" }]);
	});

	it("streams German when the German track is chosen", async () => {
		const { app, state, openStream } = await createMovieFixture(product);
		const german = (await openStream()).session?.audioTracks.find(
			({ language }) => language === "ger",
		);

		await app.request((await openStream({ audioTrackId: german?.id })).url);

		expect([...state.activeEncodings.values()]).toMatchObject([{ audioLanguage: "ger" }]);
	});

	it("ends the conversion when playback stops", async () => {
		const { app, state, openStream } = await createMovieFixture(product);
		const { url, session } = await openStream({ bestDelivery: "transcode" });
		await app.request(url);

		await session?.sendReport({ event: "stop", positionSec: 60, isPaused: false });

		expect(state.activeEncodings.size).toBe(0);
	});

	it("tries the original if the user may not convert", async () => {
		const { state, openStream } = await createMovieFixture(product, { container: "mkv" });
		state.policy.canConvert = false;

		expect((await openStream()).session?.delivery).toBe("original");
	});

	it("has no fallback if the user may not convert", async () => {
		const { state, openStream } = await createMovieFixture(product);
		state.policy.canConvert = false;

		await expect(openStream({ bestDelivery: "remux" })).rejects.toMatchObject({
			code: "unsupported_format",
		});
	});
});
