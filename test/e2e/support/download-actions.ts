import type { Page } from "@playwright/test";
import { tapButton } from "./app-actions";
import { getTile } from "./library-actions";

/** From the Library, opens a movie and waits until it is downloaded. */
export async function downloadMovie(page: Page, title: string): Promise<void> {
	await getTile(page, title).tap();
	await tapButton(page, "Download");
	await page.getByRole("button", { name: "Downloaded, download options" }).waitFor();
}

/** Lists the directories in `documents/sources` of the `empty` scenario. */
export function listSourceDirectories(page: Page): Promise<string[]> {
	return page.evaluate(async () => {
		let directory = await navigator.storage.getDirectory();
		for (const name of ["empty", "documents", "sources"]) {
			directory = await directory.getDirectoryHandle(name);
		}
		return Array.fromAsync(directory.keys());
	});
}
