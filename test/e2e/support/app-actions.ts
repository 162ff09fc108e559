import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";

export async function openApp(page: Page, scenario: string): Promise<void> {
	await page.goto(`/?scenario=${scenario}`);
	await page.getByRole("tab", { name: "Home" }).waitFor({ timeout: 90_000 });
}

/** Starts the app again on Home with its stored data. */
export async function restartApp(page: Page): Promise<void> {
	await page.goto("/");
}

export function tapTab(page: Page, name: string): Promise<void> {
	return page.getByRole("tab", { name }).tap();
}

/** Taps the button named `name`: a whole string, or a pattern. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
	return page.getByRole("button", { name, exact: true }).tap();
}

/** Returns a picker file named `name` with the content of the sample at `samplePath`. */
export function createUpload(name: string, samplePath: string) {
	return {
		name,
		mimeType: "application/octet-stream",
		buffer: readFileSync(`dev/public${samplePath}`),
	};
}

/** Imports `files` through Sources → Add → Import files. */
export async function importThroughPicker(
	page: Page,
	files: ReturnType<typeof createUpload>[],
): Promise<void> {
	await tapTab(page, "Sources");
	await tapButton(page, "Add");
	const fileChooser = page.waitForEvent("filechooser");
	await tapButton(page, /^Import files/);
	await (await fileChooser).setFiles(files);
}
