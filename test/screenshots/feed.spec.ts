import type { Page } from "@playwright/test";
import { getClipPath } from "~dev/sample-library/sample-paths";
import { createUpload, importThroughPicker, openApp, tapButton } from "../e2e/support/app-actions";
import { swipeToNextPage, waitUntilClipPlays } from "../e2e/support/feed-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, openSampleFolder } from "../e2e/support/library-actions";
import { dismissSheet, dragSeekBarTo } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

async function pauseClip(page: Page): Promise<void> {
	await waitUntilClipPlays(page);
	await tapButton(page, "Play or pause");
}

test("swipe feed", async ({ page, touch }) => {
	await openApp(page, "demo");
	await openSampleFolder(page, "Home videos", "Iceland");
	await getTile(page, "Midnight").tap();
	await pauseClip(page);
	await tapButton(page, "Add to favourites");
	await dragSeekBarTo(page, touch, 0.35);
	await captureScreen(page, "feed");
	await tapButton(page, "Bookmark");
	await captureScreen(page, "feed-bookmarks");
	await dismissSheet(page);

	await swipeToNextPage(page, touch);
	await pauseClip(page);
	await captureScreen(page, "feed-letterboxed");

	await swipeToNextPage(page, touch);
	await captureScreen(page, "feed-end");
});

test("swipe feed at other sizes, with a long title and a damaged clip", async ({ page, touch }) => {
	const clip = createUpload(
		`京都 ${"Balloons over the valley ".repeat(7)}.mp4`,
		getClipPath("balloons"),
	);
	await page.setViewportSize({ width: 320, height: 568 });
	await openApp(page, "empty");
	await importThroughPicker(page, [
		clip,
		{ ...clip, name: "Damaged.mp4", buffer: clip.buffer.subarray(0, 200) },
	]);
	await tapButton(page, "In order");
	await getTile(page, "Damaged").tap();
	await page.getByRole("heading", { name: "Can't play this format" }).waitFor();
	await captureScreen(page, "feed-failure-320");

	await swipeToNextPage(page, touch);
	await pauseClip(page);
	await captureScreen(page, "feed-320");

	await page.setViewportSize({ width: 1024, height: 768 });
	await captureScreen(page, "feed-tablet");
});
