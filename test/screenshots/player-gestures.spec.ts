import { tapButton } from "../e2e/support/app-actions";
import { expect, test } from "../e2e/support/fixtures";
import { getSeekBar, openPausedFilm, setVideoPosition } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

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

for (const [levelName, x] of Object.entries({ brightness: 60, volume: 330 })) {
	test(`Player during a ${levelName} swipe`, async ({ page, touch }) => {
		await touch.dragAndHold({ x, y: 300 }, { x, y: 360 });
		await captureScreen(page, `player-${levelName}`);
	});
}
