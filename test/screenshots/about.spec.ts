import { openApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

test("About", async ({ page }) => {
	await openApp(page, "empty");
	await tapTab(page, "Settings");
	await tapButton(page, /^Version and licences/);
	await captureScreen(page, "about");
	await tapButton(page, /^libVLC/);
	await captureScreen(page, "about-licence");
});
