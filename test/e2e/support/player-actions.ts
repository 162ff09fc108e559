import { expect, type Page } from "@playwright/test";
import { getPointIn, type TouchInput } from "./touch-input";

export function getVideoPositionSec(page: Page): Promise<number> {
	return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
}

export function getSeekBar(page: Page) {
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
