import { describe, expect, it, vi } from "vitest";
import { getMediaEntry } from "~/database/media-entry-repository";
import { createTestContext } from "~test/factories/context";
import { playToEnd, startSession } from "~test/factories/playback";
import { addFakeSeries } from "~test/factories/series";
import { playLine } from "../subtitles/line-playback";

/** Plays the first of two episodes with A and B marked. */
async function playLoop(startSec = 10, endSec = 15) {
	const context = await createTestContext();
	const mediaId = (await addFakeSeries(context, ["S1E1", "S1E2"])).itemsByKey.S1E1.id;
	const { session, engine } = await startSession(context, { mediaId });
	engine.update({ positionSec: startSec, isPaused: true });
	session.loop.markStart();
	engine.update({ positionSec: endSec });
	const isAccepted = session.loop.markEnd();
	engine.play();
	return { context, mediaId, session, engine, isAccepted };
}

describe("an A–B loop", () => {
	it.each([
		{ endSec: 9, expected: false },
		{ endSec: 10.5, expected: false },
		{ endSec: 10.6, expected: true },
	])("from 10 s to $endSec s is accepted: $expected", async ({ endSec, expected }) => {
		expect((await playLoop(10, endSec)).isAccepted).toBe(expected);
	});

	it("returns to A on a position event past B, which needs no timer", async () => {
		const { engine } = await playLoop();

		engine.update({ positionSec: 15.1, isInPictureInPicture: true });

		expect(engine.getSnapshot().positionSec).toBe(10);
	});

	it("returns to A between two position events", async () => {
		const { engine } = await playLoop();
		vi.useFakeTimers();
		engine.update({ positionSec: 14.875 });

		vi.advanceTimersByTime(125);

		expect(engine.getSnapshot().positionSec).toBe(10);
	});

	it("continues in the other engine", async () => {
		const { context, session } = await playLoop();
		await session.switchEngine("compat");

		context.engines[1].update({ status: "ready", positionSec: 15 });

		expect(context.engines[1].getSnapshot().positionSec).toBe(10);
	});

	it("ends when it is cleared", async () => {
		const { session, engine } = await playLoop();

		session.loop.clear();
		engine.update({ positionSec: 16 });

		expect(engine.getSnapshot().positionSec).toBe(16);
	});

	it("allows playing a line after B", async () => {
		const { session, engine } = await playLoop();

		playLine(session, { startMs: 40_000, endMs: 42_000 });

		expect(engine.getSnapshot().positionSec).toBe(40);
	});

	it("repeats instead of starting the next episode", async () => {
		const { mediaId, session, engine } = await playLoop(590, 600);

		playToEnd(engine);

		expect(session.getSnapshot().requestedEntry?.item.id).toBe(mediaId);
		expect(engine.getSnapshot()).toMatchObject({ positionSec: 590, isPaused: false });
	});

	it("keeps the video uncompleted near its end", async () => {
		const { context, mediaId, engine } = await playLoop(590, 600);

		engine.update({ positionSec: 598, isPaused: true });

		await expect
			.poll(async () => (await getMediaEntry(context.database, mediaId)).playbackState)
			.toMatchObject({ positionSec: 598, completed: false });
	});

	it.each([
		{ request: "without a position", startPositionSec: undefined, expectedSec: 10 },
		{ request: "at a bookmark after B", startPositionSec: 200, expectedSec: 200 },
	])("reopened $request plays from $expectedSec s", async ({ startPositionSec, expectedSec }) => {
		const { context, mediaId } = await playLoop();

		const { engine } = await startSession(context, { mediaId, startPositionSec });

		expect(engine.getSnapshot().positionSec).toBe(expectedSec);
	});
});
