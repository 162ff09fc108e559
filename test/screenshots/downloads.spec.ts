import type { Page } from "@playwright/test";
import { openApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { downloadMovie } from "../e2e/support/download-actions";
import { expect, test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { signInToServer } from "../e2e/support/media-server-actions";
import { dismissSheet } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

const STALL_OFFSET = 500_000;

/** Leaves every range past `STALL_OFFSET` unanswered, so that a running transfer shows constant figures. */
function stallTransfers(page: Page): Promise<unknown> {
	return page.route(/\/Download\?|\/stream\.mkv\?/, async (route) => {
		const [startOffset] = /\d+/.exec(route.request().headers().range ?? "") ?? [];
		if (Number(startOffset ?? 0) < STALL_OFFSET) {
			await route.continue();
		}
	});
}

test("empty downloads", async ({ page }) => {
	await openApp(page, "empty");
	await tapTab(page, "Downloads");
	await captureScreen(page, "downloads-empty");
});

test("download queue", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "Night Mail").tap();
	await tapButton(page, "Download season");
	await page.getByText(/(\d+) episodes • \1 downloaded/).waitFor();
	await captureScreen(page, "downloads-series");
	await tapButton(page, "Back");
	await downloadMovie(page, "Re-entry");
	await tapButton(page, "Back");

	host.updateDevice({ isLowOnSpace: true });
	await getTile(page, "Low Tide").tap();
	await tapButton(page, "Download");
	await page.getByRole("dialog").waitFor();
	await captureScreen(page, "downloads-options");
	await tapButton(page, /Compatible copy/);
	await tapButton(page, /^Download failed/);
	await captureScreen(page, "downloads-failed-actions");
	await dismissSheet(page);
	await tapButton(page, "Back");

	host.updateDevice({ isLowOnSpace: false });
	await stallTransfers(page);
	await getTile(page, "The Keeper").tap();
	await tapButton(page, "Download");
	await tapTab(page, "Downloads");
	await expect(page.getByText(/ of .* left$/)).toBeVisible();
	await captureScreen(page, "downloads");

	host.updateDevice({ connection: "offline" });
	await tapButton(page, /^Night Mail/);
	await page.setViewportSize({ width: 320, height: 760 });
	await captureScreen(page, "downloads-offline-320");
});

test("offline library and storage", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await downloadMovie(page, "Re-entry");
	await captureScreen(page, "downloads-movie");
	await tapButton(page, "Back");

	host.updateDevice({ connection: "offline" });
	await page.getByText(/^Offline • downloads/).waitFor();
	await captureScreen(page, "downloads-offline-library");

	host.updateDevice({ connection: "wifi" });
	await tapTab(page, "Settings");
	await page.getByTestId("cache-size").evaluate((element) => element.scrollIntoView());
	await captureScreen(page, "settings-storage");
});

test("download to play", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await page.route(/\/Videos\/\w+\/(stream|master)/, (route) =>
		route.fulfill({ body: "not a video" }),
	);
	await getTile(page, "Re-entry").tap();
	await tapButton(page, "Play");
	await page.getByText("Can't play this format").waitFor();
	await captureScreen(page, "player-download-to-play");

	await stallTransfers(page);
	await tapButton(page, "Download to play");
	await page.getByText(/ of .* left$/).waitFor();
	await captureScreen(page, "player-downloading");
});

test("demo downloads on a tablet", async ({ page, host: _host }) => {
	await page.setViewportSize({ width: 820, height: 1180 });
	await openApp(page, "demo");
	await tapTab(page, "Downloads");
	await tapButton(page, /^Night Mail.*2 episodes/);
	await captureScreen(page, "downloads-tablet");
});
