import { describe, expect, it, vi } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createTestContext } from "~test/factories/context";
import { addFakeSeries } from "~test/factories/series";
import { isResumable } from "../playback/progress-rules";
import { saveProgress } from "../playback/save-progress";
import { getSeriesDetail } from "./series";
import { setWatched } from "./watched";

async function createSeries() {
	const context = await createTestContext();
	const { itemsByKey, series, client } = await addFakeSeries(context, ["S1E1", "S1E2"]);
	const getEntry = (key: string) => getMediaEntry(context.database, itemsByKey[key].id);
	const markEntry = async (key: string, isWatched: boolean) =>
		setWatched(context, { entry: await getEntry(key), isWatched });
	return { context, itemsByKey, series, client, getEntry, markEntry };
}

describe("setWatched", () => {
	it("leaves a series unwatched while one of its episodes is", async () => {
		const { getEntry, markEntry } = await createSeries();

		await markEntry("S1E1", true);

		expect((await getEntry("Show")).isWatched).toBe(false);
	});

	it("marks every episode of a series", async () => {
		const { getEntry, markEntry } = await createSeries();

		await markEntry("Show", true);

		expect((await getEntry("Show")).isWatched).toBe(true);
	});

	it("returns Next up to the first episode of a series marked unwatched", async () => {
		const { context, series, markEntry } = await createSeries();
		await markEntry("Show", true);

		await markEntry("Show", false);

		expect((await getSeriesDetail(context, series.id)).nextUp?.item.title).toBe("S1E1");
	});

	it("clears the resume position", async () => {
		const { context, itemsByKey, getEntry, markEntry } = await createSeries();
		await saveProgress(context, itemsByKey.S1E1, { positionSec: 200, durationSec: 600 });

		await markEntry("S1E1", false);

		expect(isResumable(await getEntry("S1E1"))).toBe(false);
	});

	it("pushes the change to a source that keeps progress", async () => {
		const { client, markEntry } = await createSeries();
		client.pushProgress = vi.fn().mockResolvedValue(undefined);

		await markEntry("S1E1", true);

		await expect.poll(() => client.pushProgress.mock.lastCall?.[1].completed).toBe(true);
	});
});
