import type { Page } from "@playwright/test";
import type { Product } from "~dev/servers/media-server/catalog";
import type { StandInHost } from "~dev/servers/stand-in-host";
import { tapButton } from "./app-actions";
import { getTile } from "./library-actions";
import { waitUntilLoaded } from "./player-actions";
import { fillFields, openNewSourceForm } from "./source-form-actions";

export async function fillServerForm(
	page: Page,
	host: StandInHost,
	product: Product,
): Promise<void> {
	const { username, password } = host.servers[product].login;
	await fillFields(page, {
		"Server address": host.getUrl(product),
		Username: username,
		Password: password,
	});
}

/** Adds the stand-in as the only source, and ends on its Library. */
export async function signInToServer(
	page: Page,
	host: StandInHost,
	product: Product,
): Promise<void> {
	await openNewSourceForm(page, "Media server");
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
