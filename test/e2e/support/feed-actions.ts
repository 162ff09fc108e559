import type { Locator, Page } from "@playwright/test";
import type { TouchInput } from "./touch-input";

export function getCurrentVideo(page: Page): Locator {
	return page.getByTestId("current-page").locator("video");
}

/** Waits until the current page has stopped moving and its clip is playing. */
export async function waitUntilClipPlays(page: Page): Promise<void> {
	await page.waitForFunction(() => {
		const video = document.querySelector<HTMLVideoElement>("[data-testid=current-page] video");
		return video && !video.paused && video.currentTime > 0 && video.getBoundingClientRect().y === 0;
	});
}

/** Swipes up and waits until the page counter has changed. */
export async function swipeToNextPage(page: Page, touch: TouchInput): Promise<void> {
	const counterText = await page.getByText(/^[\d,]+ of [\d,]+$/).innerText();
	const height = page.viewportSize()?.height ?? 0;
	await touch.pressAt({ x: 20, y: height * 0.85 });
	// The first move activates the gesture, and the second one drags the page.
	await touch.moveTo({ x: 20, y: height * 0.8 });
	await touch.moveTo({ x: 20, y: height * 0.15 });
	await touch.releaseAll();
	await page.getByText(counterText, { exact: true }).waitFor({ state: "detached" });
}
