import { act, screen, waitFor } from "@testing-library/react-native";
import { getMediaEntry } from "~/database/media-entry-repository";
import { saveProgress } from "~/domain/playback/save-progress";
import { createTestContext } from "../factories/context";
import { importVideo } from "../factories/imports";
import { createSourceContext, createSourceItem } from "../factories/sources";
import { renderApp } from "./render-app";
import { createAppStateEmitter, pressByRole } from "./screen-actions";

const durationSec = 3600;

async function openPlayerAt(positionSec) {
	const context = await createTestContext();
	const item = await importVideo(context, { durationSec });
	await saveProgress(context, item, { positionSec, durationSec });
	await renderApp(context, `/player/${item.id}`);
	await waitFor(() => expect(context.engines[0]?.loadRequests).toHaveLength(1));
	return { context, item, engine: context.engines[0] };
}

function pressBack() {
	return pressByRole("button", "Back");
}

describe("Player", () => {
	it("loads the video at the saved position", async () => {
		const { engine } = await openPlayerAt(1200);

		expect(engine.loadRequests).toMatchObject([{ startPositionSec: 1200, isPaused: false }]);
	});

	it("opens while the stream request is pending", async () => {
		const film = createSourceItem("Film", { kind: "movie" });
		const { context, client, itemsByKey } = await createSourceContext([film]);
		jest.spyOn(client, "getStreamUrl").mockReturnValue(new Promise(() => undefined));
		await renderApp(context, `/movie/${itemsByKey.Film.id}`);

		await pressByRole("button", "Play");

		expect(await screen.findByLabelText(/^Loading/)).toBeOnTheScreen();
	});

	it("keeps the saved position when it closes before the video loads", async () => {
		const { context, item, engine } = await openPlayerAt(1200);
		await act(() => engine.update({ positionSec: 0, durationSec }));

		await pressBack();

		const { playbackState } = await getMediaEntry(context.database, item.id);
		expect(playbackState.positionSec).toBe(1200);
	});

	it("updates Continue when it closes", async () => {
		const { engine } = await openPlayerAt(1200);
		await act(() => engine.update({ status: "ready", positionSec: 2520, durationSec }));

		await pressBack();

		expect((await screen.findAllByText("18 min left"))[0]).toBeOnTheScreen();
	});

	it("saves the position when the app goes to the background", async () => {
		const emitAppState = createAppStateEmitter();
		const { context, item, engine } = await openPlayerAt(1200);
		await act(() => engine.update({ status: "ready", positionSec: 1205, durationSec }));

		await emitAppState("background");

		const { playbackState } = await getMediaEntry(context.database, item.id);
		expect(playbackState.positionSec).toBe(1205);
	});

	it("releases the engine when it closes", async () => {
		const { engine } = await openPlayerAt(0);

		await pressBack();

		await waitFor(() => expect(engine.isReleased).toBe(true));
	});

	it("explains a video that the engine cannot play", async () => {
		const { engine } = await openPlayerAt(0);

		await act(() => engine.update({ status: "failed" }));

		expect(await screen.findByText("Can't play this format")).toBeOnTheScreen();
	});
});
