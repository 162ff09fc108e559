import { subHours } from "date-fns";
import { describe, expect, it } from "vitest";
import type { Product } from "~dev/servers/media-server/catalog";
import { createTestContext } from "~test/factories/context";
import { addMediaServer, PRODUCTS } from "~test/factories/media-servers";
import { setWatched } from "../library/watched";
import {
	isInContinue,
	listContinueEntries,
	removeFromContinue,
} from "../playback/continue-watching";
import { syncAllSources } from "../sync/automatic-sync";
import { recordProgress } from "./record-progress";

const EARLIER = subHours(new Date(), 2);
const LATER = subHours(new Date(), 1);

async function createServerFixture(product: Product) {
	const server = await addMediaServer(product);
	const { context, state, getEntry } = server;

	async function recordPosition(
		title: string,
		positionSec: number,
		lastPlayedAt = LATER,
	): Promise<void> {
		const { item } = await getEntry(title);
		await recordProgress(context, [item], { positionSec, completed: false, lastPlayedAt });
	}

	return {
		...server,
		recordPosition,
		getServerData: (title: string) => state.getUserData(state.catalog.getItemByName(title)),
		/** The device is online again afterwards, but has not synced. */
		async recordOfflinePosition(...parameters: Parameters<typeof recordPosition>): Promise<void> {
			context.networkMonitor.update({ isConnected: false });
			await syncAllSources(context);
			await recordPosition(...parameters);
			context.networkMonitor.update({ isConnected: true });
		},
	};
}

describe.each(PRODUCTS)("progress from %s", (product) => {
	it("puts an episode half watched on another device into Continue", async () => {
		const { context } = await createServerFixture(product);

		expect(await listContinueEntries(context, 10)).toMatchObject([
			{ item: { title: "The Crossing" }, playbackState: { positionSec: 540, syncPending: false } },
		]);
	});

	it("follows an item that is marked as played without a new date", async () => {
		const { context, state, getEntry } = await createServerFixture(product);
		state.updateUserData(state.catalog.getItemByName("The Crossing"), {
			isPlayed: true,
			positionSec: 0,
		});

		await syncAllSources(context);

		expect((await getEntry("The Crossing")).playbackState?.completed).toBe(true);
	});

	it("follows an item that is marked as unplayed", async () => {
		const { context, state, getEntry } = await createServerFixture(product);
		state.updateUserData(state.catalog.getItemByName("Departure"), {
			isPlayed: false,
			lastPlayedAt: null,
		});

		await syncAllSources(context);

		expect((await getEntry("Departure")).playbackState).toBeNull();
	});

	it("returns a pending item to Continue that was removed before it played elsewhere", async () => {
		const { context, state, getEntry, recordOfflinePosition } = await createServerFixture(product);
		await recordOfflinePosition("The Keeper", 300, EARLIER);
		await removeFromContinue(context, (await getEntry("The Keeper")).item.id);
		state.updateUserData(state.catalog.getItemByName("The Keeper"), {
			positionSec: 1500,
			lastPlayedAt: LATER,
		});

		await syncAllSources(context);

		expect(isInContinue(await getEntry("The Keeper"))).toBe(true);
	});

	it("replaces pending progress that is older", async () => {
		const { context, state, getEntry, recordOfflinePosition } = await createServerFixture(product);
		await recordOfflinePosition("The Keeper", 1500, EARLIER);
		state.updateUserData(state.catalog.getItemByName("The Keeper"), {
			positionSec: 300,
			lastPlayedAt: LATER,
		});

		await syncAllSources(context);

		expect((await getEntry("The Keeper")).playbackState).toMatchObject({
			positionSec: 300,
			syncPending: false,
		});
	});
});

describe.each(PRODUCTS)("progress to %s", (product) => {
	it("brings both sides to 25:00 after offline viewing and a restart", async () => {
		const { services, state, getEntry, getServerData, recordOfflinePosition } =
			await createServerFixture(product);
		state.updateUserData(state.catalog.getItemByName("The Keeper"), {
			positionSec: 300,
			lastPlayedAt: EARLIER,
		});
		await recordOfflinePosition("The Keeper", 1500, LATER);

		await syncAllSources(await createTestContext(services));

		expect({
			serverSec: getServerData("The Keeper").positionSec,
			localSec: (await getEntry("The Keeper")).playbackState?.positionSec,
			activePlaybackCount: state.activePlaybacks.size,
		}).toEqual({ serverSec: 1500, localSec: 1500, activePlaybackCount: 0 });
	});

	it.each([true, false])("sends isWatched=%s that was set offline", async (isWatched) => {
		const { context, getEntry, getServerData, recordOfflinePosition } =
			await createServerFixture(product);
		await recordOfflinePosition("The Crossing", 600);
		await setWatched(context, { entry: await getEntry("The Crossing"), isWatched });

		await syncAllSources(context);

		expect(getServerData("The Crossing")).toMatchObject({ isPlayed: isWatched, positionSec: 0 });
	});

	it("does not stop the playback of another device", async () => {
		const { context, state, recordOfflinePosition } = await createServerFixture(product);
		state.activePlaybacks.set("television", state.catalog.getItemByName("The Crossing").id);
		await recordOfflinePosition("The Keeper", 1500);

		await syncAllSources(context);

		expect(context.network.requests.filter(({ url }) => url.endsWith("/Stopped"))).toEqual([]);
	});

	it("stays pending when the push fails", async () => {
		const { getEntry, interceptRequests, recordPosition } = await createServerFixture(product);
		interceptRequests(() => Promise.reject(new Error("Connection refused")));

		await recordPosition("The Keeper", 1500);

		await expect
			.poll(() => getEntry("The Keeper"))
			.toMatchObject({
				source: { status: "unreachable" },
				playbackState: { syncPending: true },
			});
	});

	it.each([404, 500])(
		"reaches the other items when one pending item answers %i",
		async (status) => {
			const { context, state, getServerData, interceptRequests, recordOfflinePosition } =
				await createServerFixture(product);
			await recordOfflinePosition("The Keeper", 1500, EARLIER);
			await recordOfflinePosition("Re-entry", 900, LATER);
			const failingPath = `/Items/${state.catalog.getItemByName("The Keeper").id}`;
			interceptRequests(({ url }) =>
				new URL(url).pathname.endsWith(failingPath) ? new Response(null, { status }) : undefined,
			);

			await syncAllSources(context);

			expect(getServerData("Re-entry").positionSec).toBe(900);
		},
	);

	describe.each([true, false])("with canWriteUserData=%s", (canWriteUserData) => {
		it("pushes a position", async () => {
			const { state, getServerData, recordPosition } = await createServerFixture(product);
			state.policy.canWriteUserData = canWriteUserData;

			await recordPosition("The Keeper", 1500);

			await expect.poll(() => getServerData("The Keeper").positionSec).toBe(1500);
		});

		it.each([
			["The Crossing", true],
			["Departure", false],
		])("marks %j as watched=%s", async (title, completed) => {
			const { context, state, getEntry, getServerData } = await createServerFixture(product);
			state.policy.canWriteUserData = canWriteUserData;
			const { item } = await getEntry(title);

			await recordProgress(context, [item], {
				positionSec: 0,
				completed,
				lastPlayedAt: new Date(),
			});

			await expect
				.poll(() => getServerData(title))
				.toMatchObject({ isPlayed: completed, positionSec: 0 });
		});
	});
});
