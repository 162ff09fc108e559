import type { Page } from "@playwright/test";
import { createFile, openApp, pickFiles, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, searchAllSources, tapOption } from "../e2e/support/library-actions";
import { openPausedFilm, setVideoPosition, waitUntilLoaded } from "../e2e/support/player-actions";
import { addSubtitleFile, chooseTrack, openSubtitlePanel } from "../e2e/support/subtitle-actions";
import { readRubikFont } from "../factories/subtitles";
import { captureScreen, OTHER_VIEWPORTS } from "./capture-screen";

async function openPanelOfFilm(page: Page, title: string, positionSec: number): Promise<void> {
	await openApp(page, "demo");
	await searchAllSources(page, title);
	await getTile(page, title).first().tap();
	await tapButton(page, /^Play/);
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await setVideoPosition(page, positionSec);
	await openSubtitlePanel(page);
}

test("Subtitle Panel", async ({ page }) => {
	await openPanelOfFilm(page, "Afterglow", 11);
	await chooseTrack(page, "Secondary", /^French/);
	await tapButton(page, "Set A");
	await tapButton(page, "Show later");
	await captureScreen(page, "subtitles-panel");
	await page.getByRole("searchbox", { name: "Search subtitles" }).fill("zebra");
	await captureScreen(page, "subtitles-no-results");
	await page.getByRole("searchbox", { name: "Search subtitles" }).fill("tide");
	await page.getByText("4 lines").waitFor();
	await captureScreen(page, "subtitles-search");

	await page.setViewportSize(OTHER_VIEWPORTS.tablet);
	await captureScreen(page, "subtitles-panel-tablet");
	await page.setViewportSize(OTHER_VIEWPORTS.narrow);
	await captureScreen(page, "subtitles-panel-narrow");
	await page.setViewportSize({ width: 844, height: 390 });
	await tapOption(page, "Transcript");
	await captureScreen(page, "subtitles-panel-landscape");

	await tapButton(page, "Close subtitles");
	await setVideoPosition(page, 18);
	await openSubtitlePanel(page);
	await tapButton(page, "Set B");
	await tapButton(page, "Close subtitles");
	await captureScreen(page, "subtitles-loop-landscape");
	await page.setViewportSize({ width: 390, height: 844 });
	await captureScreen(page, "subtitles-loop");
});

test("Subtitles from a server", async ({ page, host: _host }) => {
	await openPanelOfFilm(page, "Low Tide", 3);
	await chooseTrack(page, "Primary", /^French/);
	await chooseTrack(page, "Secondary", /^Japanese/);
	await page.getByTestId("ass-overlay").waitFor();
	await captureScreen(page, "subtitles-styled");
	await chooseTrack(page, "Primary", /Blu-ray/);
	await page.getByTestId("pgs-overlay").waitFor();
	await tapButton(page, /^Primary/);
	await captureScreen(page, "subtitles-tracks");
});

test("Subtitle Panel without tracks", async ({ page, touch }) => {
	await openPausedFilm(page, touch);
	await openSubtitlePanel(page);
	await captureScreen(page, "subtitles-none");
});

test("Added subtitle file", async ({ page, touch }) => {
	await openPausedFilm(page, touch);
	await openSubtitlePanel(page);
	const file = createFile("Holiday.en.srt", "1\n00:00:00,000 --> 00:01:00,000\nWe made it.\n");
	await addSubtitleFile(page, "Primary", file);
	await tapButton(page, /^Primary/);
	await captureScreen(page, "subtitles-added-file");
	await tapButton(page, "Remove Holiday.en.srt");
	await captureScreen(page, "subtitles-remove-file");
});

test("Subtitle track that fails to load", async ({ page, host }) => {
	await openPanelOfFilm(page, "Low Tide", 3);
	await chooseTrack(page, "Primary", /^Off/);
	await captureScreen(page, "subtitles-off");
	host.setFaultMode("jellyfin", "unreachable");
	await chooseTrack(page, "Primary", /^Japanese/);
	await page.getByRole("button", { name: "Retry" }).waitFor();
	await captureScreen(page, "subtitles-error");
});

test("Imported fonts", async ({ page }) => {
	await openApp(page, "empty");
	await tapTab(page, "Settings");
	await tapButton(page, /^Imported fonts/);
	await captureScreen(page, "fonts-empty");
	const files = ["300Light", "900Black_Italic"].map((variant) =>
		createFile(`Rubik_${variant}.ttf`, readRubikFont(variant)),
	);
	await pickFiles(page, "Import fonts", files);
	await page.getByText("Rubik Black", { exact: true }).waitFor();
	await captureScreen(page, "fonts");
	await tapButton(page, "Delete Rubik Black");
	await captureScreen(page, "fonts-delete");
});
