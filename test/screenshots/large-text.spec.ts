import { openApp, tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, openSampleFolder } from "../e2e/support/library-actions";
import { waitUntilLoaded } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

/**
 * Runs in the page. A browser has no system text size, so this scales each text as it mounts.
 * The captions below icons get the app's `maxFontSizeMultiplier`, which react-native-web ignores.
 */
function emulateLargeText(): void {
	const observer = new MutationObserver(() => {
		const textSelector = ":is([dir=auto], [dir=auto] span):not([data-scaled])";
		for (const element of document.querySelectorAll<HTMLElement>(textSelector)) {
			const { fontSize, lineHeight } = getComputedStyle(element);
			const isIconCaption = fontSize === "11px" && element.matches(":is(svg, :has(> svg)) + *");
			const scale = isIconCaption ? 1.15 : 1.5;
			element.dataset.scaled = "true";
			element.style.fontSize = `calc(${fontSize} * ${scale})`;
			element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
		}
	});
	observer.observe(document, { childList: true, subtree: true });
}

test.beforeEach(async ({ page, host: _host }) => {
	await page.addInitScript(emulateLargeText);
	await openApp(page, "demo");
});

test("Tabs at 150% text size", async ({ page }) => {
	for (const tabName of ["Settings", "Sources", "Downloads", "Home"]) {
		await tapTab(page, tabName);
		await captureScreen(page, `large-text-${tabName.toLowerCase()}`);
	}
	await page.getByText("45 min", { exact: true }).tap();
	await captureScreen(page, "large-text-pick");
});

test("Library and Player at 150% text size", async ({ page }) => {
	await openSampleFolder(page);
	await captureScreen(page, "large-text-library");
	await getTile(page, "Afterglow").tap();
	await captureScreen(page, "large-text-movie");
	await tapButton(page, /^Resume/);
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await captureScreen(page, "large-text-player");
	await tapButton(page, "Subtitles");
	await captureScreen(page, "large-text-subtitles");
});
