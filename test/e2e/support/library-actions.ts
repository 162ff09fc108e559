import type { Locator, Page } from "@playwright/test";
import { tapButton, tapTab } from "./app-actions";

/** Returns the focused screen's tile whose title is `title`. */
export function getTile(page: Page, title: string): Locator {
	// The other tabs stay mounted, as inert elements.
	const focusedElements = page.locator(":not([inert] *)");
	return page.getByRole("button", { name: new RegExp(`^${title},`) }).and(focusedElements);
}

export function tapOption(page: Page, name: string): Promise<void> {
	return page.getByRole("radio", { name, exact: true }).tap();
}

/** Opens the Library of the demo's local folder, then each of `folderNames` in turn. */
export async function openSampleFolder(page: Page, ...folderNames: string[]): Promise<void> {
	await tapTab(page, "Sources");
	await tapButton(page, /^Videos/);
	for (const folderName of folderNames) {
		await tapOption(page, "Subfolders");
		await getTile(page, folderName).tap();
		await page.getByRole("heading", { name: folderName }).waitFor();
	}
}

export async function searchAllSources(page: Page, searchText: string): Promise<void> {
	await tapTab(page, "Search");
	await page.getByRole("searchbox").fill(searchText);
}
