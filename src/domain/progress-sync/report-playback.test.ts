import { describe, expect, it, vi } from "vitest";
import type { Product } from "~dev/servers/media-server/catalog";
import { addMediaServer, PRODUCTS } from "~test/factories/media-servers";
import { createFakeEngine } from "~test/fakes/fake-engine";
import { recordPlayback } from "../playback/record-playback";
import { syncAllSources } from "../sync/automatic-sync";

const TITLE = "Signal Failure";

/** Starts an 18-minute episode from 0:00. */
async function startPlayback(product: Product) {
	const server = await addMediaServer(product);
	const { context, state, source, client } = server;
	const entry = await server.getEntry(TITLE);
	const engine = createFakeEngine();
	const stream = await client.getStreamUrl(entry.item);
	const tracker = recordPlayback(context, { entry, stream, engine }, (error) =>
		expect.unreachable(String(error)),
	);
	const waitForReports = () =>
		context.progressSync.runExclusive(source.id, () => Promise.resolve());
	engine.update({ status: "ready", isPaused: false, positionSec: 0, durationSec: 1080 });
	await waitForReports();

	const getServerData = () => state.getUserData(state.catalog.getItemByName(TITLE));
	return { ...server, engine, tracker, waitForReports, getServerData };
}

describe.each(PRODUCTS)("reportPlayback to %s", (product) => {
	it("shows the playback as active once it has started", async () => {
		const { state } = await startPlayback(product);

		expect(state.activePlaybacks.size).toBe(1);
	});

	it.each([
		[5_000, 0],
		[10_000, 200],
	])("after %i ms has reported position %i", async (elapsedMs, expectedSec) => {
		vi.useFakeTimers({ toFake: ["Date"] });
		const { engine, waitForReports, getServerData } = await startPlayback(product);

		vi.setSystemTime(Date.now() + elapsedMs);
		engine.update({ positionSec: 200 });
		await waitForReports();

		expect(getServerData().positionSec).toBe(expectedSec);
	});

	it("reports a pause at once", async () => {
		const { engine, waitForReports, getServerData } = await startPlayback(product);

		engine.update({ positionSec: 200, isPaused: true });
		await waitForReports();

		expect(getServerData().positionSec).toBe(200);
	});

	it("ends the active playback at the stop position", async () => {
		const { state, engine, tracker, waitForReports, getServerData } = await startPlayback(product);

		engine.update({ positionSec: 600 });
		tracker.stop();
		await waitForReports();

		expect(state.activePlaybacks.size).toBe(0);
		await expect.poll(() => getServerData().positionSec).toBe(600);
	});

	it("ends the playback on reconnect if its stop report was lost", async () => {
		const { context, state, engine, tracker, waitForReports, getServerData } =
			await startPlayback(product);
		engine.update({ positionSec: 300, isPaused: true });
		await waitForReports();
		context.networkMonitor.update({ isConnected: false });
		engine.update({ positionSec: 600 });
		tracker.stop();
		await waitForReports();

		context.networkMonitor.update({ isConnected: true });
		await syncAllSources(context);

		expect(state.activePlaybacks.size).toBe(0);
		expect(getServerData().positionSec).toBe(600);
	});

	it.each([
		["below 5%", 45],
		["above 90%", 990],
	])(
		"keeps a position %s, which the server rewrites in a report",
		async (_description, positionSec) => {
			const { context, engine, tracker, getEntry, getServerData } = await startPlayback(product);

			engine.update({ positionSec });
			tracker.stop();
			await syncAllSources(context);

			expect(getServerData()).toMatchObject({ positionSec, isPlayed: false });
			expect((await getEntry(TITLE)).playbackState).toMatchObject({
				positionSec,
				completed: false,
			});
		},
	);
});
