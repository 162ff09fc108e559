import type { Page } from "@playwright/test";
import { createFile, openApp, pickFiles, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, searchAllSources, tapOption } from "../e2e/support/library-actions";
import { openPausedFilm, setVideoPosition, waitUntilLoaded } from "../e2e/support/player-actions";
import { chooseTrack, openSubtitlePanel } from "../e2e/support/subtitle-actions";
import { readRubikFont } from "../factories/subtitles";
import { captureScreen } from "./capture-screen";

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
	await page.getByRole("searchbox", { name: "Search subtitles" }).fill("tide");
	await page.getByText("4 lines").waitFor();
	await captureScreen(page, "subtitles-search");

	await page.setViewportSize({ width: 320, height: 568 });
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
});
