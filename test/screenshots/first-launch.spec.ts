import { getClipPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	tapButton,
	tapTab,
} from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { captureInEachViewport, captureScreen } from "./capture-screen";

test.beforeEach(({ page }) => openApp(page, "empty"));

test("empty tabs", async ({ page }) => {
	await captureScreen(page, "home-first-launch");
	await tapTab(page, "Sources");
	await captureScreen(page, "sources-empty");
	await tapButton(page, "Add");
	await captureScreen(page, "add-source");
	await tapTab(page, "Settings");
	await captureInEachViewport(page, "settings");
});

test("import failures", async ({ page }) => {
	const clipPath = getClipPath("lake");
	await importThroughPicker(page, [
		createUpload("By the lake.mp4", clipPath),
		createUpload("Tickets.pdf", clipPath),
	]);
	await page.getByText("1 file wasn't imported").waitFor();
	await captureScreen(page, "import-failures");
});
