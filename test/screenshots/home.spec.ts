import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	tapButton,
	tapTab,
} from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, tapOption } from "../e2e/support/library-actions";
import { getPointIn } from "../e2e/support/touch-input";
import { captureInEachViewport, captureScreen, waitUntilSheetOpens } from "./capture-screen";

test("Home with one source and nothing watched", async ({ page }) => {
	await openApp(page, "empty");
	await importThroughPicker(page, [
		createUpload("Low Tide (2017).mp4", getLongVideoPath("short-film")),
	]);
	await getTile(page, "Low Tide").waitFor();
	await tapTab(page, "Home");
	await captureScreen(page, "home-one-source");
	await tapButton(page, "20 min");
	await captureScreen(page, "pick-nothing-fits");
	await page.goBack();
	await tapButton(page, /^Make your first channel/);
	await page.getByRole("textbox", { name: "Name" }).fill("Film club");
	await tapButton(page, "Save");
	await captureScreen(page, "channel-editor-empty");
	await tapButton(page, "Add");
	await tapOption(page, "Series");
	await captureScreen(page, "channel-picker-empty");
	await tapButton(page, "Done");
	await tapButton(page, "Save");
	await getTile(page, "Film club").tap();
	await captureScreen(page, "channel-empty");
});

test.describe("with every demo source", () => {
	test.beforeEach(({ page, host: _host }) => openApp(page, "demo"));

	test("Home", async ({ page }) => {
		await captureInEachViewport(page, "home");
		await page.setViewportSize({ width: 390, height: 1900 });
		await captureScreen(page, "home-all-rows");
	});

	test("Continue and Add to channel", async ({ page, touch }) => {
		await page.getByRole("button", { name: "See all" }).first().tap();
		await captureScreen(page, "continue");
		await touch.holdUntilVisible(getTile(page, "Afterglow"), page.getByRole("dialog"));
		await captureScreen(page, "continue-action-sheet");
		await tapButton(page, "Add to channel");
		await captureScreen(page, "add-to-channel");
	});

	test("Favourites", async ({ page }) => {
		await page
			.getByRole("region", { name: "Favourites" })
			.getByRole("button", { name: "See all" })
			.tap();
		await captureScreen(page, "favourites");
	});

	test("Pick for me", async ({ page }) => {
		await tapButton(page, "45 min");
		await captureScreen(page, "pick");
		await page.setViewportSize({ width: 320, height: 568 });
		await tapOption(page, "Custom");
		await waitUntilSheetOpens(page);
		await page.getByRole("textbox").fill("900");
		await tapButton(page, "Show picks");
		await captureScreen(page, "pick-custom-error-narrow");
		await page.getByRole("textbox").fill("120");
		await tapButton(page, "Show picks");
		await tapButton(page, "Show me others");
		await captureScreen(page, "pick-custom-narrow");
	});

	test("channel", async ({ page }) => {
		await getTile(page, "Sunday night").tap();
		await captureInEachViewport(page, "channel");
		await tapButton(page, "More options for Sunday night");
		await captureScreen(page, "channel-menu-tablet");
	});

	test("channel with every video excluded", async ({ page, touch }) => {
		await touch.holdUntilVisible(getTile(page, "The Narrows").first(), page.getByRole("dialog"));
		await tapButton(page, "Add to channel");
		await tapButton(page, "New channel");
		await page.getByRole("textbox", { name: "Name" }).fill("Canyons");
		await tapButton(page, "Save");
		await getTile(page, "Canyons").tap();
		await tapButton(page, "Edit channel");
		await page.getByRole("switch", { name: /^Exclude recently started/ }).tap();
		await tapButton(page, "Save");
		await page.getByText("Everything here is excluded").waitFor();
		await captureScreen(page, "channel-all-excluded");
	});

	test("Channel Editor", async ({ page, touch }) => {
		await getTile(page, "Sunday night").tap();
		await tapButton(page, "Edit channel");
		await captureScreen(page, "channel-editor");
		const start = await getPointIn(page.getByRole("button", { name: "Reorder Blue Line" }));
		await touch.dragAndHold(start, { ...start, y: start.y - 70 });
		await captureScreen(page, "channel-editor-dragging");
		await touch.releaseAll();
		await tapButton(page, "Add");
		await captureScreen(page, "channel-picker");
		await page.getByRole("searchbox").fill("light");
		await captureScreen(page, "channel-picker-search");
	});
});
