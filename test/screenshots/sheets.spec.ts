import { openApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, searchAllSources } from "../e2e/support/library-actions";
import { dismissSheet, openActionSheet } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

test.beforeEach(({ page, host: _host }) => openApp(page, "demo"));

test("Bookmark sheets", async ({ page, touch }) => {
	await openActionSheet(page, touch, "Signal Failure");
	await captureScreen(page, "episode-action-sheet");
	await tapButton(page, "Bookmarks");
	await captureScreen(page, "bookmarks-empty");
	await dismissSheet(page);
	await openActionSheet(page, touch, "The Narrows");
	await tapButton(page, "Bookmarks");
	await captureScreen(page, "bookmarks");
	await tapButton(page, "More options for The last camp");
	await captureScreen(page, "bookmark-actions");
	await tapButton(page, "Delete");
	await captureScreen(page, "bookmark-delete");
});

test("Series sheets", async ({ page, touch }) => {
	await searchAllSources(page, "night mail");
	await openActionSheet(page, touch, "Night Mail");
	await captureScreen(page, "series-action-sheet");
	await tapButton(page, "Mark as watched");
	await captureScreen(page, "series-mark-watched");
	await dismissSheet(page);
	await openActionSheet(page, touch, "Night Mail");
	await tapButton(page, "Delete downloads");
	await captureScreen(page, "downloads-delete");
	await dismissSheet(page);
	await openActionSheet(page, touch, "Night Mail");
	await tapButton(page, "Download all episodes");
	await page.getByText(/will be saved on this phone/).waitFor();
	await captureScreen(page, "downloads-confirmation");
});

test("Channel sheets", async ({ page, touch }) => {
	await tapButton(page, "New");
	await captureScreen(page, "channel-new");
	await dismissSheet(page);
	await openActionSheet(page, touch, "Sunday night");
	await captureScreen(page, "channel-actions");
	await tapButton(page, "Delete channel");
	await captureScreen(page, "channel-delete");
	await dismissSheet(page);
	await openActionSheet(page, touch, "Sunday night");
	await tapButton(page, "Edit channel");
	await page.getByRole("textbox", { name: "Channel name" }).fill("");
	await tapButton(page, "Save");
	await captureScreen(page, "channel-editor-blank-name");
	await tapButton(page, "Back");
	await captureScreen(page, "channel-editor-discard");
});

test("Link actions", async ({ page, touch }) => {
	await searchAllSources(page, "sailing");
	await openActionSheet(page, touch, "Sailing club highlights");
	await captureScreen(page, "link-actions");
});

test("Settings sheets", async ({ page }) => {
	// Clear is disabled until the cache holds an image.
	await getTile(page, "Signal Failure").locator("img[src^=http]").first().waitFor();
	await tapTab(page, "Settings");
	await tapButton(page, /^Subtitle language/);
	await captureScreen(page, "settings-language");
	await dismissSheet(page);
	await tapButton(page, /^Default player/);
	await captureScreen(page, "settings-default-player");
	await dismissSheet(page);
	await tapButton(page, "Clear");
	await captureScreen(page, "settings-clear-cache");
});
