import { openApp, restartApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import {
	getTile,
	openSampleFolder,
	searchAllSources,
	tapOption,
} from "../e2e/support/library-actions";
import { captureInEachViewport, captureScreen, OTHER_VIEWPORTS } from "./capture-screen";

test.beforeEach(({ page }) => openApp(page, "demo"));

test("Library of movies", async ({ page, touch }) => {
	await openSampleFolder(page, "Films");
	await captureScreen(page, "library-posters");
	await touch.holdUntilVisible(getTile(page, "Afterglow"), page.getByRole("dialog"));
	await captureScreen(page, "library-action-sheet");
});

test("Library of home videos", async ({ page }) => {
	await openSampleFolder(page, "Home videos");
	await tapButton(page, "In order");
	await tapButton(page, "Name");
	await captureScreen(page, "library-sort");
	await tapOption(page, "Date added");
	await captureInEachViewport(page, "library-home-videos");
});

test("Library in random order", async ({ page }) => {
	await openSampleFolder(page, "Films");
	await tapButton(page, "Name");
	await tapOption(page, "Random");
	await tapButton(page, "Random");
	await captureScreen(page, "library-sort-random");
});

test("Library states", async ({ page }) => {
	await openSampleFolder(page);
	await tapOption(page, "Subfolders");
	await captureScreen(page, "library-subfolders");
	await tapButton(page, "Show only favourites");
	await captureScreen(page, "library-no-favourites");
	await tapButton(page, "Search this folder");
	await page.getByRole("searchbox").fill("zebra");
	await captureScreen(page, "library-no-results");
	await tapButton(page, "More options for Videos");
	await captureScreen(page, "library-folder-menu");
});

test("Library without its folder grant", async ({ page, host }) => {
	await restartApp(page);
	await openSampleFolder(page, "Films");
	await host.updateDevice({ hasFolderGrant: false });
	await tapButton(page, "More options for Films");
	await tapButton(page, "Refresh");
	await captureScreen(page, "library-unavailable");
	await getTile(page, "Afterglow").tap();
	await captureScreen(page, "movie-unavailable");
});

test("Movie Detail", async ({ page }) => {
	await searchAllSources(page, "narrows");
	await getTile(page, "The Narrows").tap();
	await captureInEachViewport(page, "movie");
	await page.setViewportSize(OTHER_VIEWPORTS.narrow);
	await tapButton(page, /More$/);
	await page.getByText("Formats").scrollIntoViewIfNeeded();
	await captureScreen(page, "movie-synopsis-expanded");
});

test("Series", async ({ page }) => {
	await searchAllSources(page, "high country");
	await getTile(page, "High Country").tap();
	await captureInEachViewport(page, "series");
	await page.setViewportSize(OTHER_VIEWPORTS.narrow);
	await page.getByTestId("episode-row").last().scrollIntoViewIfNeeded();
	await captureScreen(page, "series-scrolled");
});

test("Search", async ({ page }) => {
	await tapTab(page, "Search");
	await captureScreen(page, "search-prompt");
	await page.getByRole("searchbox").fill("th");
	await captureScreen(page, "search-results");
});
