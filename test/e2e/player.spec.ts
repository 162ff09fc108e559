import { restartApp, tapButton, tapTab } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import {
	getSeekBar,
	getVideoPositionSec,
	openActionSheet,
	openPausedFilm,
	setVideoPosition,
	waitUntilLoaded,
} from "./support/player-actions";
import { getPointIn } from "./support/touch-input";

test.beforeEach(({ page, touch }) => openPausedFilm(page, touch));

test("acceptance 5: a local file paused at 01:23 stays there, paused, in the compatibility player", async ({
	page,
}) => {
	await setVideoPosition(page, 83);

	await tapButton(page, "Player");
	await page.getByRole("radio", { name: /^Compatibility/ }).tap();

	await expect(page.getByText("Compatibility player", { exact: true })).toBeVisible();
	await waitUntilLoaded(page);
	await expect(page.getByText("1:23", { exact: true })).toBeVisible();
	await expect(page.locator("video")).toHaveJSProperty("currentTime", 83);
	await expect(page.locator("video")).toHaveJSProperty("paused", true);
});

test("acceptance 10: a bookmark added at 52:10 reopens at 52:10", async ({ page, touch }) => {
	await setVideoPosition(page, 3130);
	await tapButton(page, "Bookmark");
	await tapButton(page, "Add bookmark at 52:10");
	await page.getByRole("textbox", { name: "Name" }).fill("Finale");
	await tapButton(page, "Save");
	await setVideoPosition(page, 600);
	await tapButton(page, "Back");
	await tapTab(page, "Home");
	await page.getByRole("button", { name: /^Holiday.*1h 30m left/ }).waitFor();
	await restartApp(page);

	await openActionSheet(page, touch, "Holiday");
	await tapButton(page, "Bookmarks");
	await tapButton(page, /^Finale/);
	await waitUntilLoaded(page);

	expect(Math.floor((await getVideoPositionSec(page)) / 10) * 10).toBe(3130);
});

test("dragging the bar previews the frames at 0%, 50% and 100% within the screen", async ({
	page,
	touch,
}) => {
	const preview = page.getByTestId("scrub-preview");
	await touch.dragAndHold(
		await getPointIn(getSeekBar(page), 0.4),
		await getPointIn(getSeekBar(page), 0.1),
	);

	for (const [fraction, frameTimeSec] of [
		[0, 0],
		[0.5, 3000],
		[1, 5999],
	]) {
		await touch.moveTo(await getPointIn(getSeekBar(page), fraction));

		await expect(preview.locator(`img[src*="/frames/${frameTimeSec}.jpg"]`)).toBeVisible();
		await expect(preview).toBeInViewport({ ratio: 1 });
	}
});

test("a pinch zooms the Content Map, and a tap on a frame plays from it", async ({
	page,
	touch,
}) => {
	await setVideoPosition(page, 3000);
	await tapButton(page, "Map");
	await page.getByRole("button", { name: "Play from 50:00" }).waitFor();

	await touch.pinchAt(await getPointIn(page.getByTestId("frame-grid")), 2.2);
	await expect(page.getByRole("button", { name: "Every 1 min" })).toBeVisible();
	await tapButton(page, "Play from 51:00");

	await expect(page.locator("video")).toHaveJSProperty("paused", false);
	expect(Math.floor((await getVideoPositionSec(page)) / 60)).toBe(51);
});
