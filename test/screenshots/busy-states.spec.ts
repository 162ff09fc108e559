import { getClipPath } from "~dev/sample-library/sample-paths";
import { createUpload, importThroughPicker, openApp, tapButton } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { fillServerForm, signInToServer } from "../e2e/support/media-server-actions";
import { openNewSourceForm } from "../e2e/support/source-form-actions";
import { captureScreen } from "./capture-screen";

test("Import in progress", async ({ page }) => {
	await openApp(page, "empty");
	await page.evaluate(() => {
		FileSystemFileHandle.prototype.createWritable = () => new Promise(() => undefined);
	});
	await importThroughPicker(page, [
		createUpload("By the lake.mp4", getClipPath("lake")),
		createUpload("Balloons.mp4", getClipPath("balloons")),
	]);
	await page.getByText("Importing 1 of 2").waitFor();
	await captureScreen(page, "import-progress");
});

test("Sign-in in progress", async ({ page, host }) => {
	await openNewSourceForm(page, "Media server");
	await fillServerForm(page, host, "jellyfin");
	host.setFaultMode("jellyfin", "hanging");
	await tapButton(page, "Sign in");
	await captureScreen(page, "server-form-busy");
});

test("Library during a sync", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	host.setFaultMode("jellyfin", "hanging");
	await tapButton(page, "More options for Living room");
	await tapButton(page, "Refresh");
	await captureScreen(page, "library-scanning");
});

test("Swipe Feed before its clip has loaded", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "Race day").locator("img").first().waitFor();
	await page.route(/\/Videos\//, () => undefined);
	await getTile(page, "Race day").tap();
	await captureScreen(page, "feed-loading");
});
