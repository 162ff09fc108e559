import { openApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { openActionSheet } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

/** Runs in the page. Each later request to the SQLite worker stays pending or fails. */
function interceptDatabaseRequests(state: "loading" | "error"): void {
	Worker.prototype.postMessage = function postMessage({ id }: { id: number }): void {
		if (state === "error") {
			this.dispatchEvent(new MessageEvent("message", { data: { id, error: "disk I/O error" } }));
		}
	};
}

const TILE_TITLES = { channel: "Sunday night", library: "Films", movie: "Harbour" };

for (const state of ["loading", "error"] as const) {
	test(`Tabs, ${state}`, async ({ page }) => {
		await page.goto("/settings?scenario=empty");
		await page.getByRole("heading", { name: "Settings" }).waitFor();
		await page.evaluate(interceptDatabaseRequests, state);
		for (const tabName of ["Home", "Sources", "Downloads"]) {
			await tapTab(page, tabName);
			await captureScreen(page, `${tabName.toLowerCase()}-${state}`);
		}
	});

	test(`Screens opened from Home, ${state}`, async ({ page, touch }) => {
		await openApp(page, "demo");
		await getTile(page, "Harbour").locator("img").first().waitFor();
		await page.evaluate(interceptDatabaseRequests, state);
		await tapButton(page, "45 min");
		await captureScreen(page, `pick-${state}`);
		await tapButton(page, "Back");
		for (const [screenName, title] of Object.entries(TILE_TITLES)) {
			await getTile(page, title).first().tap();
			await captureScreen(page, `${screenName}-${state}`);
			await tapButton(page, "Back");
		}
		await openActionSheet(page, touch, "Sunday night");
		await tapButton(page, "Edit channel");
		await captureScreen(page, `channel-editor-${state}`);
		await tapButton(page, "Back");
		await openActionSheet(page, touch, "Harbour");
		await tapButton(page, "Bookmarks");
		await captureScreen(page, `bookmarks-${state}`);
	});
}

test("Startup failure", async ({ page, expectedErrors }) => {
	expectedErrors.push(/Startup failed/);
	await page.addInitScript(interceptDatabaseRequests, "error" as const);
	await page.goto("/?scenario=empty");
	await page.getByText("Your library couldn't be opened").waitFor();
	await captureScreen(page, "startup-failure");
});
