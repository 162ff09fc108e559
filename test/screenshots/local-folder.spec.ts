import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import { openApp, pickFiles, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { captureScreen } from "./capture-screen";

const SAMPLE_VIDEO_PATH = `dev/public${getLongVideoPath("episode")}`;

function createDirectory(videoNames: string[]): string {
	const directoryPath = test.info().outputPath("Archive");
	mkdirSync(directoryPath);
	for (const videoName of videoNames) {
		copyFileSync(SAMPLE_VIDEO_PATH, join(directoryPath, videoName));
	}
	return directoryPath;
}

async function addLocalFolder(page: Page, directoryPath: string): Promise<void> {
	await openApp(page, "empty");
	await tapTab(page, "Sources");
	await tapButton(page, "Add");
	await tapButton(page, /^Local folder/);
	await pickFiles(page, /^Folder on this computer/, directoryPath);
}

test("Library without videos", async ({ page }) => {
	const directoryPath = createDirectory([]);
	writeFileSync(join(directoryPath, "notes.txt"), "Tapes to digitise");
	await addLocalFolder(page, directoryPath);
	await page.getByText("No videos here").waitFor();
	await captureScreen(page, "library-empty");
});

test("Library with a skipped file", async ({ page }) => {
	const directoryPath = createDirectory(["Harbour (2023).mp4"]);
	writeFileSync(join(directoryPath, "Harbour (2023).nfo"), " ".repeat(2_000_000));
	await addLocalFolder(page, directoryPath);
	await page.getByText("so it was skipped").waitFor();
	await captureScreen(page, "library-skipped-file");
});

test("Series with collapsed episodes", async ({ page }) => {
	const videoNames = [1, 2, 3, 4, 5, 6, 7, 8].map((episode) => `Aurora S01E0${episode}.mp4`);
	await addLocalFolder(page, createDirectory(videoNames));
	await getTile(page, "Aurora").tap();
	await tapButton(page, /^More options for .*5$/);
	await tapButton(page, "Mark as watched");
	await tapButton(page, "Back");
	await getTile(page, "Aurora").tap();
	await page.getByText(/earlier episodes/).waitFor();
	await captureScreen(page, "series-collapsed");
});
