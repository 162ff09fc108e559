import type { Page } from "@playwright/test";

/** Closes the app, and returns the bytes of its SQLite database, its files and AsyncStorage as text. */
export async function readStoredData(page: Page): Promise<string> {
	await page.goto("/storage-worker.js");
	return page.evaluate(async () => {
		async function readDirectory(directory: FileSystemDirectoryHandle): Promise<string> {
			let text = "";
			for await (const [name, handle] of directory.entries()) {
				text += name;
				text +=
					handle.kind === "directory"
						? await readDirectory(handle)
						: await (await handle.getFile()).text();
			}
			return text;
		}

		const rootDirectory = await navigator.storage.getDirectory();
		return JSON.stringify(localStorage) + (await readDirectory(rootDirectory));
	});
}
