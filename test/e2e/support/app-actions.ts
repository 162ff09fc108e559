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

export interface UploadFile {
	name: string;
	mimeType: string;
	buffer: Buffer;
}

export function createFile(name: string, content: string | Uint8Array): UploadFile {
	return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

/** Returns a picker file named `name` with the content of the sample at `samplePath`. */
export function createUpload(name: string, samplePath: string): UploadFile {
	return createFile(name, readFileSync(`dev/public${samplePath}`));
}

/** Answers the picker that the button named `buttonName` opens. A string is a directory's path. */
export async function pickFiles(
	page: Page,
	buttonName: string | RegExp,
	files: UploadFile[] | string,
): Promise<void> {
	const fileChooser = page.waitForEvent("filechooser");
	await tapButton(page, buttonName);
	await (await fileChooser).setFiles(files);
}

/** Imports `files` through Sources → Add → Import files. */
export async function importThroughPicker(page: Page, files: UploadFile[]): Promise<void> {
	await tapTab(page, "Sources");
	await tapButton(page, "Add");
	await pickFiles(page, /^Import files/, files);
}
