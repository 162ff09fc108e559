import { tapButton } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import {
	dismissSheet,
	getSeekBar,
	openPausedFilm,
	setVideoPosition,
} from "./support/player-actions";

const LEFT_SIDE = { x: 60, y: 300 };
const CENTER = { x: 195, y: 300 };
const RIGHT_SIDE = { x: 330, y: 300 };

test.beforeEach(({ page, touch }) => openPausedFilm(page, touch));

test("a tap hides the controls, and another shows them", async ({ page }) => {
	await page.touchscreen.tap(CENTER.x, CENTER.y);
	await expect(getSeekBar(page)).toBeHidden();

	await page.touchscreen.tap(CENTER.x, CENTER.y);
	await expect(getSeekBar(page)).toBeVisible();
});

test("a double tap seeks 10 s towards the tapped side", async ({ page, touch }) => {
	await setVideoPosition(page, 600);

	await touch.doubleTapAt(RIGHT_SIDE);
	await expect(page.locator("video")).toHaveJSProperty("currentTime", 610);

	await touch.doubleTapAt(LEFT_SIDE);
	await expect(page.locator("video")).toHaveJSProperty("currentTime", 600);
});

test("a hold plays at 2×, and releasing it returns to 1.25×", async ({ page, touch }) => {
	await tapButton(page, "Speed, 1×");
	await page.getByRole("radio", { name: "1.25×" }).tap();
	await dismissSheet(page);
	await tapButton(page, "Play");

	await touch.pressAt(CENTER);
	await expect(page.locator("video")).toHaveJSProperty("playbackRate", 2);
	await touch.releaseAll();

	await expect(page.locator("video")).toHaveJSProperty("playbackRate", 1.25);
});

test("a swipe up on the left raises the brightness until the Player closes", async ({
	page,
	touch,
}) => {
	await touch.dragBetween({ ...LEFT_SIDE, y: 450 }, { ...LEFT_SIDE, y: 200 });
	await expect(page.locator("html")).toHaveCSS("--brightness", "1");

	await tapButton(page, "Back");

	await expect(page.locator("html")).toHaveCSS("--brightness", "");
});

test("a swipe down on the right lowers the volume", async ({ page, touch }) => {
	await touch.dragBetween({ ...RIGHT_SIDE, y: 150 }, { ...RIGHT_SIDE, y: 550 });

	await expect(page.locator("video")).toHaveJSProperty("volume", 0);
});

test("a pinch fills the screen, and the opposite pinch fits the video", async ({ page, touch }) => {
	await touch.pinchAt(CENTER, 2);
	await expect(page.locator("video")).toHaveCSS("object-fit", "cover");

	await touch.pinchAt(CENTER, 0.4);
	await expect(page.locator("video")).toHaveCSS("object-fit", "contain");
});

test("the lock ignores gestures until a long press", async ({ page, touch }) => {
	await setVideoPosition(page, 600);
	await tapButton(page, "Lock");
	await expect(getSeekBar(page)).toBeHidden();

	await touch.doubleTapAt(RIGHT_SIDE);
	await touch.holdUntilVisible(page.getByRole("button", { name: "Unlock" }), getSeekBar(page));

	await expect(page.locator("video")).toHaveJSProperty("currentTime", 600);
});
