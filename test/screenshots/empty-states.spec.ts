import { openApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, tapOption } from "../e2e/support/library-actions";
import { signInToServer } from "../e2e/support/media-server-actions";
import { captureScreen } from "./capture-screen";

test("Lists without any video", async ({ page }) => {
	await openApp(page, "empty");
	for (const routeName of ["continue", "favourites", "pick"]) {
		await page.goto(`/${routeName}`);
		await page.getByRole("button", { name: "Browse sources" }).waitFor();
		await captureScreen(page, `${routeName}-empty`);
	}
	await tapTab(page, "Search");
	await captureScreen(page, "search-no-sources");
	await page.getByRole("searchbox").fill("zebra");
	await page.getByText("No results").waitFor();
	await captureScreen(page, "search-no-results");
});

test("Library without downloads or subfolders", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await tapButton(page, "Show downloaded only");
	await captureScreen(page, "library-no-downloads");
	await tapOption(page, "Subfolders");
	await getTile(page, "Movies").tap();
	await page.getByRole("heading", { name: "Movies" }).waitFor();
	await tapOption(page, "Subfolders");
	await captureScreen(page, "library-no-subfolders");
});
