import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { pickFiles, tapButton, type UploadFile } from "./app-actions";

/** Waits for the end of the slide, because a tap during it would scroll the panel's container. */
export async function openSubtitlePanel(page: Page): Promise<void> {
	await tapButton(page, "Subtitles");
	await expect(page.getByRole("dialog", { name: "Subtitles" })).toBeInViewport({ ratio: 0.99 });
}

/** Needs the open Subtitle Panel. */
export async function addSubtitleFile(
	page: Page,
	role: "Primary" | "Secondary",
	file: UploadFile,
): Promise<void> {
	await tapButton(page, new RegExp(`^${role}`));
	await pickFiles(page, "Add subtitle file", [file]);
	await page.getByRole("button", { name: "Replay line" }).waitFor();
}

/** Needs the open Subtitle Panel. */
export async function chooseTrack(
	page: Page,
	role: "Primary" | "Secondary",
	name: RegExp,
): Promise<void> {
	await tapButton(page, new RegExp(`^${role}`));
	await page.getByRole("radio", { name }).tap();
}

/** Returns the page's y coordinates of the rows of the video that show a pixel of exactly `color`. */
export async function listRowsWithColor(page: Page, color: number[]): Promise<number[]> {
	const clip = await page.locator("video").boundingBox();
	const screenshot = await page.screenshot({ clip: clip ?? undefined, scale: "css" });
	const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
	const rows = new Set<number>();
	for (let pixelIndex = 0; pixelIndex < info.width * info.height; pixelIndex++) {
		if (color.every((value, channel) => data[pixelIndex * info.channels + channel] === value)) {
			rows.add((clip?.y ?? 0) + Math.floor(pixelIndex / info.width));
		}
	}
	return [...rows];
}
