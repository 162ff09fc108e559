import type { Page } from "@playwright/test";
import { openApp, tapButton, tapTab } from "./app-actions";

export async function openSmbForm(page: Page): Promise<void> {
	await openApp(page, "empty");
	await tapTab(page, "Sources");
	await tapButton(page, "Add");
	await tapButton(page, /^Network share/);
}

export async function submitSmbForm(
	page: Page,
	textByLabel: Record<string, string>,
): Promise<void> {
	for (const [label, text] of Object.entries(textByLabel)) {
		await page.getByLabel(label, { exact: true }).fill(text);
	}
	await tapButton(page, "Connect");
}
