import { describe, expect, it } from "vitest";
import { syncSource } from "~/domain/sync/sync-source";
import { createVideoFields } from "~dev/servers/media-server/sample-catalog";
import {
	addMediaServer,
	type MountedServer,
	mountMediaServer,
	PRODUCTS,
	signIn,
} from "~test/factories/media-servers";
import { listStoredTitles } from "~test/factories/stored-items";

const VIDEO = createVideoFields("episode");
const SAMPLE_VIDEO_COUNT = 10;

function addMovies({ state }: MountedServer, count: number): void {
	const parent = state.catalog.getItemByName("movies");
	for (let index = 0; index < count; index++) {
		state.catalog.addItem({ type: "Movie", name: `Movie ${index}`, parent, ...VIDEO });
	}
}

describe.each(PRODUCTS)("the first sync of %s", (product) => {
	it("stores a movie with its metadata and versions", async () => {
		const { getEntry } = await addMediaServer(product);

		expect((await getEntry("Low Tide")).item).toMatchObject({
			kind: "movie",
			year: 2017,
			durationSec: 1800,
			overview: expect.stringContaining("sandbar"),
			addedAt: new Date("2026-09-12T18:30:00Z"),
			parentId: (await getEntry("Movies")).item.id,
			formats: [
				{ versionName: "Theatrical", container: "mp4", height: 1080, videoCodec: "h264" },
				{ versionName: "Restored", container: "mkv", height: 2160 },
			],
		});
	});

	it("stores an episode in its series", async () => {
		const { getEntry } = await addMediaServer(product);

		expect(await getEntry("Signal Failure")).toMatchObject({
			item: { kind: "episode", season: 1, episode: 3 },
			seriesTitle: "Night Mail",
		});
	});

	it("nests home videos in their folders, without the library's directory on disk", async () => {
		const server = await mountMediaServer(product);
		const { catalog } = server.state;
		const parent = catalog.addItem({
			type: "Folder",
			name: "August",
			parent: catalog.getItemByName("Summer 2026"),
		});
		catalog.addItem({ type: "Video", name: "Picnic", parent, ...VIDEO });

		const { getEntry } = await signIn(server);

		const entries = await Promise.all(["Family", "Summer 2026", "August", "Picnic"].map(getEntry));
		const ids = entries.map(({ item }) => item.id);
		expect(entries.map(({ item }) => item.parentId)).toEqual([null, ...ids.slice(0, -1)]);
	});

	it("stores the movies and series of a mixed library", async () => {
		const server = await mountMediaServer(product);
		const { catalog } = server.state;
		const parent = catalog.addLibrary("Everything");
		const series = catalog.addItem({ type: "Series", name: "Mixed series", parent });
		catalog.addItem({ type: "Episode", name: "Mixed episode", parent: series, ...VIDEO });
		catalog.addItem({ type: "Movie", name: "Mixed movie", parent, ...VIDEO });

		const { getEntry } = await signIn(server);

		expect(await Promise.all(["Mixed movie", "Mixed episode"].map(getEntry))).toMatchObject([
			{ item: { kind: "movie" } },
			{ seriesTitle: "Mixed series" },
		]);
	});

	it("attaches an episode to the series of the same name when its own is not listed", async () => {
		const server = await mountMediaServer(product);
		server.state.catalog.getItemByName("Departure").dtoOverrides = { SeriesId: "unlisted" };

		const { getEntry } = await signIn(server);

		expect((await getEntry("Departure")).seriesTitle).toBe("Night Mail");
	});

	it.each(["Not yet aired", "Music"])("omits %j, which has no video", async (title) => {
		const { getEntry } = await addMediaServer(product);

		await expect(getEntry(title)).rejects.toThrow("No stored item");
	});

	it("continues past a full page that has a malformed item", async () => {
		const server = await mountMediaServer(product);
		addMovies(server, 300);
		server.state.catalog.getItemByName("Low Tide").dtoOverrides = { Id: null };

		const { context } = await signIn(server);

		expect(await listStoredTitles(context)).toHaveLength(SAMPLE_VIDEO_COUNT + 300 - 1);
	});

	it("keeps an item whose optional fields are malformed", async () => {
		const server = await mountMediaServer(product);
		server.state.catalog.getItemByName("Low Tide").dtoOverrides = {
			ProductionYear: "soon",
			DateCreated: "never",
			MediaSources: [7],
		};

		const { getEntry } = await signIn(server);

		expect((await getEntry("Low Tide")).item).toMatchObject({ year: null, durationSec: 1800 });
	});
});

describe.each(PRODUCTS)("a later sync of %s", (product) => {
	it("requests metadata only for the changed item", async () => {
		const { context, state, source } = await addMediaServer(product);
		const movie = state.catalog.getItemByName("The Keeper");
		movie.etag += 1;
		context.network.requests.length = 0;

		await syncSource(context, source.id);

		const queries = context.network.requests.map(({ url }) => new URL(url).searchParams);
		const metadataQueries = queries.filter((query) => query.get("Fields")?.includes("Overview"));
		expect(metadataQueries.map((query) => query.get("Ids"))).toEqual([movie.id]);
	});

	it("updates a renamed item in place", async () => {
		const { context, state, source, getEntry } = await addMediaServer(product);
		const { item } = await getEntry("The Keeper");
		Object.assign(state.catalog.getItemByName("The Keeper"), { name: "The Light", etag: 2 });

		await syncSource(context, source.id);

		expect((await getEntry("The Light")).item.id).toBe(item.id);
	});

	it("adds new items", async () => {
		const server = await addMediaServer(product);
		addMovies(server, 120);

		await syncSource(server.context, server.source.id);

		expect(await listStoredTitles(server.context)).toHaveLength(SAMPLE_VIDEO_COUNT + 120);
	});

	it("writes no item and no progress when nothing has changed", async () => {
		const { context, source } = await addMediaServer(product);
		const tableNames = new Set<string>();
		context.database.subscribeToWrites(({ tableName }) => tableNames.add(tableName));

		await syncSource(context, source.id);

		expect([...tableNames]).toEqual(["sources"]);
	});

	it("soft-deletes a removed item", async () => {
		const { context, state, source } = await addMediaServer(product);
		state.catalog.itemsById.delete(state.catalog.getItemByName("The Crossing").id);

		await syncSource(context, source.id);

		expect(await listStoredTitles(context)).not.toContain("The Crossing");
	});

	it("keeps the history of a removed item", async () => {
		const { context, state, source, getEntry } = await addMediaServer(product);
		state.catalog.itemsById.delete(state.catalog.getItemByName("The Crossing").id);

		await syncSource(context, source.id);

		expect((await getEntry("The Crossing")).playbackState?.positionSec).toBe(540);
	});

	it("deletes nothing when the connection is lost", async () => {
		const { context, source, interceptRequests } = await addMediaServer(product);
		interceptRequests(({ url }) =>
			url.includes("Episode") ? Promise.reject(new Error("Connection reset")) : undefined,
		);

		await expect(syncSource(context, source.id)).rejects.toMatchObject({ code: "unreachable" });

		expect(await listStoredTitles(context)).toHaveLength(SAMPLE_VIDEO_COUNT);
	});
});
