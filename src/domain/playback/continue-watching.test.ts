import { describe, expect, it, vi } from "vitest";
import { createTestContext } from "~test/factories/context";
import { importVideo } from "~test/factories/imports";
import { listContinueEntries } from "./continue-watching";
import { saveProgress } from "./save-progress";

describe("listContinueEntries", () => {
	it.each([
		{ positionSec: 119, expectedCount: 0 },
		{ positionSec: 120, expectedCount: 1 },
		{ positionSec: 5699, expectedCount: 1 },
		{ positionSec: 5700, expectedCount: 0 },
	])(
		"lists $expectedCount entries at $positionSec of 6000 s",
		async ({ positionSec, expectedCount }) => {
			const context = await createTestContext();
			const item = await importVideo(context, { durationSec: 6000 });

			await saveProgress(context, item, { positionSec, durationSec: 6000 });

			expect(await listContinueEntries(context, 10)).toHaveLength(expectedCount);
		},
	);

	it("lists the most recently played entry first", async () => {
		const context = await createTestContext();
		for (const [name, playedAt] of [
			["Older.mp4", "2026-01-01"],
			["Newer.mp4", "2026-01-02"],
		]) {
			vi.setSystemTime(playedAt);
			const item = await importVideo(context, { name, durationSec: 600 });
			await saveProgress(context, item, { positionSec: 100, durationSec: 600 });
		}

		const entries = await listContinueEntries(context, 10);

		expect(entries.map((entry) => entry.item.title)).toEqual(["Newer", "Older"]);
	});

	it("lists an item whose duration only the engine knows", async () => {
		const context = await createTestContext();
		const item = await importVideo(context, { name: "Tape.avi", bytes: new Uint8Array(64) });

		await saveProgress(context, item, { positionSec: 100, durationSec: 600 });

		expect(await listContinueEntries(context, 10)).toMatchObject([{ item: { durationSec: 600 } }]);
	});
});
