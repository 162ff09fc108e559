import { tapButton } from "../e2e/support/app-actions";
import { expect, test } from "../e2e/support/fixtures";
import { getSeekBar, openPausedFilm, setVideoPosition } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

/** Runs in the page. Keeps a gesture's badge, whose timer is 900 ms, on screen for the capture. */
function ignoreLongTimers(): void {
	window.setTimeout = new Proxy(window.setTimeout, {
		apply: (startTimer, _, [callback, delayMs]) =>
			delayMs > 800 ? 0 : startTimer(callback, delayMs),
	});
}

test.beforeEach(async ({ page, touch }) => {
	await openPausedFilm(page, touch);
	await setVideoPosition(page, 3130);
	await expect(page.getByText("1 video imported")).not.toBeInViewport();
});

test("Player with hidden controls", async ({ page }) => {
	await page.touchscreen.tap(195, 300);
	await getSeekBar(page).waitFor({ state: "hidden" });
	await captureScreen(page, "player-controls-hidden");
});

test("Player that fills the screen", async ({ page }) => {
	await tapButton(page, "Fill screen");
	await captureScreen(page, "player-filled");
});

test("Player after a double tap", async ({ page, touch }) => {
	await page.evaluate(ignoreLongTimers);
	await touch.doubleTapAt({ x: 330, y: 300 });
	await page.getByText("+10 s").waitFor();
	await captureScreen(page, "player-double-tap");
});

test("Player after a pinch", async ({ page, touch }) => {
	await page.evaluate(ignoreLongTimers);
	await touch.pinchAt({ x: 195, y: 300 }, 2);
	await page.getByText("Fill screen").waitFor();
	await captureScreen(page, "player-pinch");
});

test("Player during a hold", async ({ page, touch }) => {
	await tapButton(page, "Play");
	await touch.pressAt({ x: 195, y: 300 });
	await expect(page.locator("video")).toHaveJSProperty("playbackRate", 2);
	await page.locator("video").evaluate((video: HTMLVideoElement) => video.pause());
	await captureScreen(page, "player-hold");
});

for (const [levelName, x] of Object.entries({ brightness: 60, volume: 330 })) {
	test(`Player during a ${levelName} swipe`, async ({ page, touch }) => {
		await touch.dragAndHold({ x, y: 300 }, { x, y: 360 });
		await captureScreen(page, `player-${levelName}`);
	});
}
