import { describe, expect, it, vi } from "vitest";
import { startSession } from "~test/factories/playback";
import { storeProgress } from "~test/factories/progress";
import { createSourceContext, createSourceItem } from "~test/factories/sources";
import { prefetchFirstVideo, takeFirstVideo } from "./first-video";

async function prefetchFilm() {
	const { context, client, itemsByKey } = await createSourceContext([createSourceItem("Film")]);
	const getStreamUrl = vi.spyOn(client, "getStreamUrl");
	const request = { mediaId: itemsByKey.Film.id };
	await prefetchFirstVideo(context, request);
	return { context, film: itemsByKey.Film, request, getStreamUrl };
}

describe("prefetchFirstVideo", () => {
	it("creates no engine until a session starts", async () => {
		const { context } = await prefetchFilm();

		expect(context.engines).toEqual([]);
	});

	it("shares its stream request with the session", async () => {
		const { context, request, getStreamUrl } = await prefetchFilm();

		await startSession(context, request);

		expect(getStreamUrl).toHaveBeenCalledOnce();
	});

	it("is ignored by a request with another startPositionSec", async () => {
		const { context, request } = await prefetchFilm();

		const { engine } = await startSession(context, { ...request, startPositionSec: 12 });

		expect(engine.loadRequests[0].startPositionSec).toBe(12);
	});

	it("is used once, so that the next session resumes at the latest position", async () => {
		const { context, film, request } = await prefetchFilm();
		await takeFirstVideo(context, request);
		await storeProgress(context, film, { positionSec: 200 });

		const { engine } = await startSession(context, request);

		expect(engine.loadRequests[0].startPositionSec).toBe(200);
	});

	it("passes its failure to the caller of takeFirstVideo", async () => {
		const { context } = await createSourceContext([]);
		const request = { mediaId: "missing" };

		await prefetchFirstVideo(context, request);

		await expect(takeFirstVideo(context, request)).rejects.toMatchObject({ code: "not_found" });
	});
});
