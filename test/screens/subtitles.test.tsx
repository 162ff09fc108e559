import { enterText, pressByRole } from "./screen-actions";
import "~/theme/configure-unistyles";
import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Dimensions } from "react-native";
import { type Settings, updateSettings } from "~/database/settings-repository";
import { PlaybackSession } from "~/domain/playback/playback-session";
import type { LoadedVideo } from "~/domain/playback/session-state";
import { SubtitleOverlay } from "~/pages/player/subtitles/overlay/subtitle-overlay";
import { createTestContext } from "../factories/context";
import { createPickedFile, importVideo } from "../factories/imports";
import { createFolderContext } from "../factories/local-folders";
import { listStoredVideos } from "../factories/stored-items";
import { createSrt } from "../factories/subtitle-files";
import { readRubikFont } from "../factories/subtitles";
import { renderApp } from "./render-app";
import { renderPlayer } from "./render-player";

/** Opens the Player at the start of the first English line. */
async function renderSubtitledPlayer(subtitleSize: Settings["subtitleSize"] = "medium") {
	const { context } = await createFolderContext({
		"a.mkv": "",
		"a.en.default.srt": createSrt("The tide turns.", "Then we sign."),
		"a.fr.srt": createSrt("La marée change.", "Alors on signe."),
		"a.de.srt": "Not subtitles",
	});
	await updateSettings(context.database, { subtitleSize });
	const [item] = await listStoredVideos(context);
	const engine = await renderPlayer(context, item.id, 10);
	await screen.findByTestId("primary-cue");
	return engine;
}

async function chooseTrack(rowName: RegExp, trackName: RegExp): Promise<void> {
	await pressByRole("button", "Subtitles");
	await pressByRole("button", rowName);
	await pressByRole("radio", trackName);
}

// The preset's font scale of 2 would split the panel into tabs.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } }));

describe("the Player's subtitles", () => {
	it("follow the position", async () => {
		const engine = await renderSubtitledPlayer();

		await act(() => engine.seek(21));

		expect(screen.getByTestId("primary-cue")).toHaveTextContent("Then we sign.");
	});

	it.each([
		["small", 18],
		["large", 29],
	] as const)("are %s at %d pt in a 750 pt window", async (subtitleSize, fontSize) => {
		await renderSubtitledPlayer(subtitleSize);

		expect(screen.getByTestId("primary-cue")).toHaveStyle({ fontSize });
	});

	it("cause no commit during playback while no track is selected", async () => {
		const context = await createTestContext();
		const { id: mediaId } = await importVideo(context);
		const session = new PlaybackSession(context, { mediaId }, jest.fn(), jest.fn());
		await session.start();
		const onRender = jest.fn();
		await render(
			<Profiler id="subtitles" onRender={onRender}>
				<SubtitleOverlay
					session={session}
					video={session.getSnapshot().video as LoadedVideo}
					videoArea={{ x: 0, y: 0, width: 390, height: 844 }}
					contentFit="contain"
					areControlsVisible={false}
				/>
			</Profiler>,
		);

		await act(() => context.engines[0].update({ status: "ready", positionSec: 1 }));
		await act(() => session.subtitles.loadTracks());

		expect(onRender).toHaveBeenCalledTimes(1);
	});

	it("show a secondary track", async () => {
		await renderSubtitledPlayer();

		await chooseTrack(/^Secondary/, /^French/);

		expect(await screen.findByTestId("secondary-cue")).toHaveTextContent("La marée change.");
	});

	it("move with the offset while paused", async () => {
		await renderSubtitledPlayer();
		await pressByRole("button", "Subtitles");

		await pressByRole("button", "Show later");

		expect(screen.getByText("0.1 s later")).toBeOnTheScreen();
		expect(screen.queryByTestId("primary-cue")).toBeNull();
	});

	it("seek to a search result, with the offset", async () => {
		const engine = await renderSubtitledPlayer();
		await pressByRole("button", "Subtitles");
		await pressByRole("button", "Show later");
		await enterText("Search subtitles", "SIGN");
		await screen.findByText("1 line");

		await pressByRole("button", /Then we/);

		expect(engine.getSnapshot().positionSec).toBe(20.1);
	});

	it("name a file that cannot be read", async () => {
		await renderSubtitledPlayer();

		await chooseTrack(/^Primary/, /^German/);

		await screen.findByRole("button", { name: "Retry" });
		expect(screen.getAllByText("Couldn't open a.de.srt")).toHaveLength(2);
	});

	it("refuse a loop of half a second or less", async () => {
		await renderSubtitledPlayer();
		await pressByRole("button", "Subtitles");

		await pressByRole("button", "Set A");
		await pressByRole("button", "Set B");

		expect(await screen.findByText("B must be more than half a second after A")).toBeOnTheScreen();
	});
});

describe("Imported fonts", () => {
	async function importFonts(bytesByName: Record<string, Uint8Array>): Promise<void> {
		const context = await createTestContext();
		for (const [name, bytes] of Object.entries(bytesByName)) {
			context.filePicker.selectedFiles.push(createPickedFile(context, name, bytes));
		}
		await renderApp(context, "/settings");
		await pressByRole("button", /^Imported fonts/);
		await pressByRole("button", "Import fonts");
	}

	it("deletes an imported font after a confirmation", async () => {
		await importFonts({ "font.ttf": readRubikFont() });

		await pressByRole("button", "Delete Rubik");
		await pressByRole("button", "Delete");

		expect(await screen.findByText("No imported fonts")).toBeOnTheScreen();
	});

	it("counts the fonts of a partly failed import", async () => {
		await importFonts({ "font.ttf": readRubikFont(), "notes.ttf": new Uint8Array(64) });

		expect(await screen.findByText("1 font imported")).toBeOnTheScreen();
	});

	it("names a file that is not a font", async () => {
		await importFonts({ "notes.ttf": new Uint8Array(64) });

		expect(await screen.findByText("notes.ttf")).toBeOnTheScreen();
		expect(screen.getByText("This isn't a font file")).toBeOnTheScreen();
	});
});
