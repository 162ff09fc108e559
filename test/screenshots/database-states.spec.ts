import type { Locator, Page } from "@playwright/test";
import { openApp } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, searchAllSources } from "../e2e/support/library-actions";
import { openActionSheet } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

/** Runs in the page. Each later request to the SQLite worker stays pending, and fails on `faildatabase`. */
function holdDatabaseRequests(): void {
	const failure = new Promise((resolve) => window.addEventListener("faildatabase", resolve));
	Worker.prototype.postMessage = async function postMessage({ id }: { id: number }): Promise<void> {
		await failure;
		this.dispatchEvent(new MessageEvent("message", { data: { id, error: "disk I/O error" } }));
	};
}

async function failDatabaseRequests(page: Page): Promise<void> {
	await page.evaluate(() => window.dispatchEvent(new Event("faildatabase")));
	await page.getByRole("button", { name: "Retry" }).last().waitFor();
}

/** Captures the screen that a tap on `control` opens. */
async function captureLoadingAndError(control: Locator, name: string): Promise<void> {
	const page = control.page();
	await control.waitFor();
	await page.evaluate(holdDatabaseRequests);
	await control.tap();
	await captureScreen(page, `${name}-loading`);
	await failDatabaseRequests(page);
	await captureScreen(page, `${name}-error`);
}

for (const tabName of ["Home", "Sources", "Downloads"]) {
	test(tabName, async ({ page }) => {
		await page.goto("/settings?scenario=empty");
		await captureLoadingAndError(page.getByRole("tab", { name: tabName }), tabName.toLowerCase());
	});
}

test("Search", async ({ page }) => {
	await page.goto("/search?scenario=empty");
	await page.getByText("Nothing to search yet").waitFor();
	await page.evaluate(holdDatabaseRequests);
	await page.getByRole("searchbox").fill("harbour");
	await failDatabaseRequests(page);
	await captureScreen(page, "search-error");
});

test("Startup failure", async ({ page, expectedErrors }) => {
	expectedErrors.push(/Startup failed/);
	// Without the app's providers, the screen keeps the theme of the launch.
	await page.emulateMedia({ colorScheme: "dark" });
	await page.addInitScript(holdDatabaseRequests);
	await page.goto("/?scenario=empty");
	await failDatabaseRequests(page);
	await captureScreen(page, "startup-failure");
});

test.describe("from Home", () => {
	test.beforeEach(({ page }) => openApp(page, "demo"));

	test("Pick for me", ({ page }) =>
		captureLoadingAndError(page.getByRole("button", { name: "45 min" }), "pick"));

	test("Channel", ({ page }) => captureLoadingAndError(getTile(page, "Sunday night"), "channel"));

	test("Library", ({ page }) => captureLoadingAndError(getTile(page, "Films"), "library"));

	test("Movie Detail", ({ page }) =>
		captureLoadingAndError(getTile(page, "Harbour").first(), "movie"));

	test("Continue", ({ page }) =>
		captureLoadingAndError(page.getByRole("button", { name: "See all" }).first(), "continue"));

	test("Favourites", ({ page }) =>
		captureLoadingAndError(page.getByRole("button", { name: "See all" }).last(), "favourites"));

	test("Series", async ({ page }) => {
		await searchAllSources(page, "high country");
		await captureLoadingAndError(getTile(page, "High Country"), "series");
	});

	test("Swipe Feed", async ({ page }) => {
		await searchAllSources(page, "lift-off");
		await captureLoadingAndError(getTile(page, "Lift-off").first(), "feed-list");
	});

	test("Channel Editor", async ({ page, touch }) => {
		await openActionSheet(page, touch, "Sunday night");
		await captureLoadingAndError(page.getByText("Edit channel"), "channel-editor");
	});

	test("Bookmarks", async ({ page, touch }) => {
		await openActionSheet(page, touch, "Harbour");
		await captureLoadingAndError(page.getByText("Bookmarks"), "bookmarks");
	});
});
