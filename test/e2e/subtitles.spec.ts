import type { Page } from "@playwright/test";
import { IMAGE_SUBTITLE_PATH } from "~dev/sample-library/sample-paths";
import { createSrt } from "../factories/subtitle-files";
import { createAssText } from "../factories/subtitles";
import { createFile, createUpload, tapButton } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { openPausedFilm, setVideoPosition, waitUntilLoaded } from "./support/player-actions";
import { addSubtitleFile, listRowsWithColor, openSubtitlePanel } from "./support/subtitle-actions";

const GREEN = [0, 255, 0];
const WHITE = [255, 255, 255];

async function switchToCompatEngine(page: Page): Promise<void> {
	const systemVideo = await page.locator("video").elementHandle();
	await tapButton(page, "Player");
	await page.getByRole("radio", { name: /^Compatibility/ }).tap();
	await systemVideo?.waitForElementState("hidden");
	await page.getByRole("dialog").waitFor({ state: "detached" });
	await waitUntilLoaded(page);
}

async function markLoopPoint(page: Page, buttonName: string, positionSec: number): Promise<void> {
	await setVideoPosition(page, positionSec);
	await openSubtitlePanel(page);
	await tapButton(page, buttonName);
	await tapButton(page, "Close subtitles");
}

/** Samples the position on every frame, until it has jumped back or passed 17 s. */
function recordOnePass(page: Page): Promise<number[]> {
	return page.locator("video").evaluate(async (video: HTMLVideoElement) => {
		const positionsSec: number[] = [];
		while (video.currentTime >= Math.max(...positionsSec) && video.currentTime < 17) {
			positionsSec.push(video.currentTime);
			await new Promise(requestAnimationFrame);
		}
		return [...positionsSec, video.currentTime];
	});
}

test.beforeEach(({ page, touch }) => openPausedFilm(page, touch));

for (const engineName of ["system", "compatibility"]) {
	test(`acceptance 11: playback loops within 10–15 s (${engineName} player)`, async ({ page }) => {
		if (engineName === "compatibility") {
			await switchToCompatEngine(page);
		}
		await markLoopPoint(page, "Set A", 10);
		await markLoopPoint(page, "Set B", 15);

		await tapButton(page, "Play");
		const positionsSec = await recordOnePass(page);

		expect(Math.min(...positionsSec)).toBeGreaterThanOrEqual(10);
		expect(Math.max(...positionsSec)).toBeCloseTo(15, 0);
		expect(positionsSec.at(-1)).toBeCloseTo(10, 0);
		await tapButton(page, "Looping 0:10–0:15");
		await expect(page.getByText(/^Looping/)).toBeHidden();
	});
}

test("styled ASS is drawn in its colour above a secondary track, and its missing font is named", async ({
	page,
}) => {
	const script = createAssText([
		String.raw`Dialogue: 0,0:00:10.00,0:00:12.00,Default,,0,0,0,,{\c&H00FF00&\fnGandhi Sans}The tide`,
	]);
	await setVideoPosition(page, 11);
	await openSubtitlePanel(page);
	await addSubtitleFile(page, "Secondary", createFile("Holiday.fr.srt", createSrt("La\nmarée")));

	await addSubtitleFile(page, "Primary", createFile("Holiday.en.ass", script));

	await expect(page.getByText("Missing font: Gandhi Sans")).toBeVisible();
	await expect.poll(async () => (await listRowsWithColor(page, GREEN)).length).toBeGreaterThan(10);
	const secondaryBox = await page.getByTestId("secondary-cue").boundingBox();
	expect(Math.max(...(await listRowsWithColor(page, GREEN)))).toBeLessThan(secondaryBox?.y ?? 0);
});

test("a panel opened with a track already selected shows the current line", async ({ page }) => {
	const lines = Array.from({ length: 25 }, (_, index) => `Line ${index + 1}`);
	await openSubtitlePanel(page);
	await addSubtitleFile(page, "Primary", createFile("Holiday.srt", createSrt(...lines)));
	await tapButton(page, "Close subtitles");
	await setVideoPosition(page, 3000);

	await openSubtitlePanel(page);

	await expect(page.getByText("Line 25")).toBeInViewport();
});

test("PGS is drawn over the video once the offset reaches its time", async ({ page }) => {
	await setVideoPosition(page, 10);
	await openSubtitlePanel(page);
	await tapButton(page, "Show later");
	await addSubtitleFile(page, "Primary", createUpload("Holiday.sup", IMAGE_SUBTITLE_PATH));
	await page.getByTestId("pgs-overlay").waitFor();
	const initialRowCount = (await listRowsWithColor(page, WHITE)).length;

	await tapButton(page, "Show earlier");

	await expect
		.poll(async () => (await listRowsWithColor(page, WHITE)).length)
		.toBeGreaterThan(initialRowCount + 4);
});

test("the transcript opens at the current line and follows a seek", async ({ page }) => {
	const texts = Array.from({ length: 300 }, (_, index) => `Line ${index + 1}.`);
	await setVideoPosition(page, 1001);
	await openSubtitlePanel(page);
	await addSubtitleFile(page, "Primary", createFile("Holiday.srt", createSrt(...texts)));
	await expect(page.getByRole("button", { name: /Line 100\./ })).toBeInViewport({ ratio: 1 });

	await page.locator("video").evaluate((video: HTMLVideoElement) => {
		video.currentTime = 2001;
	});

	await expect(page.getByRole("button", { name: /Line 200\./ })).toBeInViewport({ ratio: 1 });
});
