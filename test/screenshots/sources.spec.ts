import { openApp, restartApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture-screen";

test("every source status", async ({ page, host }) => {
	await openApp(page, "demo");
	host.updateDevice({ hasFolderGrant: false });
	host.setFaultMode("jellyfin", "refusing");
	host.setFaultMode("webdav", "unreachable");
	host.setFaultMode("smb", "hanging");
	await restartApp(page);
	await tapTab(page, "Sources");
	await page.getByText("Sign-in expired").waitFor();
	await captureScreen(page, "sources-statuses");
	await tapButton(page, "Sign in");
	await captureScreen(page, "server-form-sign-in-again");
	await tapButton(page, "Back");
	await tapButton(page, /^Family cloud/);
	await captureScreen(page, "library-unreachable");
	await tapButton(page, "Back");
	await page.setViewportSize({ width: 320, height: 640 });
	await captureScreen(page, "sources-statuses-narrow");
	await page.setViewportSize({ width: 820, height: 1180 });
	await captureScreen(page, "sources-statuses-tablet");
});

test("source sheets", async ({ page }) => {
	await openApp(page, "demo");
	await tapTab(page, "Sources");
	await tapButton(page, "More options for Videos");
	await captureScreen(page, "source-actions");
	await tapButton(page, "Rename");
	await captureScreen(page, "source-rename");
	await tapButton(page, "Save");
	await tapButton(page, "More options for Videos");
	await tapButton(page, "Remove");
	await captureScreen(page, "source-remove");
});
