import type { Locator, Page } from "@playwright/test";
import { getClipPath, getLongVideoPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	tapButton,
	tapTab,
} from "../e2e/support/app-actions";
import { expect, test } from "../e2e/support/fixtures";
import {
	dismissSheet,
	getSeekBar,
	openActionSheet,
	openPausedFilm,
	setVideoPosition,
	waitUntilLoaded,
} from "../e2e/support/player-actions";
import { getPointIn } from "../e2e/support/touch-input";
import { captureScreen, waitUntilSheetOpens } from "./capture-screen";

const VIEWPORTS = {
	portrait: { width: 390, height: 844 },
	landscape: { width: 844, height: 390 },
	tablet: { width: 820, height: 1180 },
	narrow: { width: 320, height: 568 },
};

/** Does nothing in landscape, where the picture fills the height. */
async function expectBelowPicture(page: Page, prompt: Locator): Promise<void> {
	const { y, width, height } = await page
		.locator("video")
		.evaluate((video) => video.getBoundingClientRect());
	if (width < height) {
		const pictureBottom = y + (height + (width * 9) / 16) / 2;
		expect((await prompt.boundingBox())?.y).toBeGreaterThanOrEqual(pictureBottom);
	}
}

async function openContentMap(page: Page): Promise<void> {
	const tiles = page.getByRole("button", { name: /^Play from/ });
	await tapButton(page, "Map");
	await tiles.first().waitFor();
	await expect(tiles.filter({ hasNot: page.locator("img") })).toHaveCount(0, { timeout: 60_000 });
}

for (const [layout, viewport] of Object.entries(VIEWPORTS)) {
	test(`Player, ${layout}`, async ({ page, touch }) => {
		await openPausedFilm(page, touch);
		await page.setViewportSize(viewport);
		await setVideoPosition(page, 48);
		await expect(page.getByText("1 video imported")).not.toBeInViewport();
		await captureScreen(page, `player-${layout}`);
		await expectBelowPicture(page, page.getByRole("button", { name: "Skip intro" }));

		await touch.dragAndHold(
			await getPointIn(getSeekBar(page), 0.1),
			await getPointIn(getSeekBar(page), 0.6),
		);
		await page.getByTestId("scrub-preview").locator("img").first().waitFor();
		await captureScreen(page, `player-${layout}-scrubbing`);
		await touch.releaseAll();

		await tapButton(page, /^Speed/);
		await captureScreen(page, `player-${layout}-speed`);
		await dismissSheet(page);

		await tapButton(page, "Bookmark");
		await tapButton(page, /^Add bookmark/);
		await waitUntilSheetOpens(page);
		await tapButton(page, "Save");
		await captureScreen(page, `player-${layout}-bookmark-name`);
		await page.getByRole("textbox", { name: "Name" }).fill("Finale");
		await tapButton(page, "Save");

		await openContentMap(page);
		await captureScreen(page, `player-${layout}-map`);
	});
}

test("Player sheets and lock", async ({ page, touch }) => {
	await openPausedFilm(page, touch);
	await setVideoPosition(page, 3130);
	await tapButton(page, "Bookmark");
	await tapButton(page, /^Add bookmark/);
	await page.getByRole("textbox", { name: "Name" }).fill("Finale");
	await tapButton(page, "Save");
	for (const buttonName of ["Audio", "Chapters", "Player", "More", "Bookmark"]) {
		await tapButton(page, buttonName);
		await captureScreen(page, `player-sheet-${buttonName.toLowerCase()}`);
		await dismissSheet(page);
	}
	await tapButton(page, "More");
	await tapButton(page, /^Sleep timer/);
	await captureScreen(page, "player-sheet-sleep-timer");
	await dismissSheet(page);
	await tapButton(page, "Lock");
	await captureScreen(page, "player-locked");
});

test("Player, next episode", async ({ page }) => {
	await openApp(page, "empty");
	await importThroughPicker(page, [
		createUpload("High Country S01E01 Base Camp.mp4", getLongVideoPath("episode")),
		createUpload("High Country S01E02 The Ridge.mp4", getLongVideoPath("episode")),
	]);
	await tapButton(page, /^High Country/);
	await tapButton(page, "Play S1 E1");
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await setVideoPosition(page, 1072);
	await expect(page.getByText("2 videos imported")).not.toBeInViewport();
	for (const [layout, viewport] of Object.entries(VIEWPORTS)) {
		await page.setViewportSize(viewport);
		await captureScreen(page, `player-${layout}-countdown`);
		await expectBelowPicture(page, page.getByTestId("up-next-card"));
	}
});

test("Player, server video", async ({ page, touch, host: _host }) => {
	await openApp(page, "demo");
	await tapTab(page, "Sources");
	await tapButton(page, /^Living room/);
	await openActionSheet(page, touch, "The Keeper");
	await tapButton(page, /^(Play|Resume)$/);
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await touch.dragAndHold(
		await getPointIn(getSeekBar(page), 0.1),
		await getPointIn(getSeekBar(page), 0.6),
	);
	await page.getByTestId("scrub-preview").locator("img").first().waitFor();
	await captureScreen(page, "player-server-scrubbing");
	await touch.releaseAll();
	await tapButton(page, "Audio");
	await captureScreen(page, "player-server-audio");
	await dismissSheet(page);
	await openContentMap(page);
	await captureScreen(page, "player-server-map");
	await tapButton(page, /^Every/);
	await captureScreen(page, "player-map-interval");
});

test("Player, unsupported format", async ({ page, touch }) => {
	const upload = createUpload("Holiday.mp4", getClipPath("lake"));
	// Relabels the H.264 track as HEVC, which the browser cannot decode.
	upload.buffer.write("hvc1", upload.buffer.indexOf("avc1", upload.buffer.indexOf("stsd")));
	await openApp(page, "empty");
	await importThroughPicker(page, [upload]);
	await openActionSheet(page, touch, "Holiday");
	await tapButton(page, "Play");
	await page.getByText("Can't play this format").waitFor();
	for (const [layout, viewport] of Object.entries(VIEWPORTS)) {
		await page.setViewportSize(viewport);
		await captureScreen(page, `player-${layout}-failure`);
	}
});

test("Playback settings", async ({ page }) => {
	await openApp(page, "empty");
	await tapTab(page, "Settings");
	await tapButton(page, /^Skip intro/);
	await captureScreen(page, "settings-skip-intro");
});
