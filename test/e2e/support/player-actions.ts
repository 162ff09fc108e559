import { expect, type Locator, type Page } from "@playwright/test";
import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import { createUpload, importThroughPicker, openApp, tapButton } from "./app-actions";
import { getTile } from "./library-actions";
import { getPointIn, type TouchInput } from "./touch-input";

export function getVideoPositionSec(page: Page): Promise<number> {
	return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
}

export function getSeekBar(page: Page): Locator {
	return page.getByRole("slider", { name: "Playback position" });
}

export async function waitUntilLoaded(page: Page): Promise<void> {
	await expect(getSeekBar(page)).not.toHaveAttribute("aria-valuemax", "0");
}

export async function dragSeekBarTo(
	page: Page,
	touch: TouchInput,
	fraction: number,
): Promise<void> {
	await touch.dragBetween(
		await getPointIn(getSeekBar(page), 0.1),
		await getPointIn(getSeekBar(page), fraction),
	);
}

/** Seeks the video element itself, because one pixel of the seek bar spans many seconds. */
export async function setVideoPosition(page: Page, positionSec: number): Promise<void> {
	await page.locator("video").evaluate((video: HTMLVideoElement, timeSec) => {
		video.currentTime = timeSec;
	}, positionSec);
	await expect(getSeekBar(page)).toHaveAttribute("aria-valuenow", String(positionSec));
}

export function openActionSheet(page: Page, touch: TouchInput, title: string): Promise<void> {
	return touch.holdUntilVisible(
		getTile(page, title).first(),
		page.getByRole("dialog", { name: title }),
	);
}

/** Taps the backdrop above the open sheet. */
export async function dismissSheet(page: Page): Promise<void> {
	await page
		.getByRole("button", { name: "Close", exact: true })
		.tap({ position: { x: 20, y: 20 } });
	await page.getByRole("dialog").waitFor({ state: "detached" });
}

/** Imports the 100-minute sample as "Holiday" and opens it in the Player, paused. */
export async function openPausedFilm(page: Page, touch: TouchInput): Promise<void> {
	await openApp(page, "empty");
	await importThroughPicker(page, [createUpload("Holiday.mp4", getLongVideoPath("feature-film"))]);
	await openActionSheet(page, touch, "Holiday");
	await tapButton(page, "Play");
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
}
