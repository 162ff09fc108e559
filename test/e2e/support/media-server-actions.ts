import type { Page } from "@playwright/test";
import type { Product } from "~dev/servers/media-server/catalog";
import type { StandInHost } from "~dev/servers/stand-in-host";
import { openApp, tapButton, tapTab } from "./app-actions";
import { getTile } from "./library-actions";
import { waitUntilLoaded } from "./player-actions";

export async function openServerForm(page: Page): Promise<void> {
	await openApp(page, "empty");
	await tapTab(page, "Sources");
	await tapButton(page, "Add");
	await tapButton(page, /^Media server/);
}

export async function fillServerForm(
	page: Page,
	host: StandInHost,
	product: Product,
): Promise<void> {
	const { username, password } = host.servers[product].login;
	await page.getByLabel("Server address").fill(host.getUrl(product));
	await page.getByLabel("Username").fill(username);
	await page.getByLabel("Password", { exact: true }).fill(password);
}

/** Adds the stand-in as the only source, and ends on its Library. */
export async function signInToServer(
	page: Page,
	host: StandInHost,
	product: Product,
): Promise<void> {
	await openServerForm(page);
	await fillServerForm(page, host, product);
	await tapButton(page, "Sign in");
	await getTile(page, "Up early").waitFor();
}

/** From the Library, opens an unwatched 18-minute episode in the Player, paused. */
export async function openPausedEpisode(page: Page): Promise<void> {
	await getTile(page, "Night Mail").tap();
	await page.getByTestId("episode-row").filter({ hasText: "Signal Failure" }).tap();
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
}
