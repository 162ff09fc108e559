import type { Page } from "@playwright/test";
import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	restartApp,
	tapButton,
	tapTab,
} from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { getTile } from "./support/library-actions";
import { getPointIn } from "./support/touch-input";

function getVideoMenu(page: Page, title: string) {
	return page.getByRole("button", { name: `More options for ${title}` });
}

/** FlashList moves its cells without reordering them, so only their positions give the order. */
async function getRowY(page: Page, title: string): Promise<number> {
	return (await getPointIn(getVideoMenu(page, title))).y;
}

async function openEditor(page: Page): Promise<void> {
	await openApp(page, "demo");
	await getTile(page, "Sunday night").tap();
	await tapButton(page, "Edit channel");
}

test("acceptance 8: 45 minutes picks the 30-minute film and not the 100-minute one", async ({
	page,
}) => {
	await openApp(page, "empty");
	await importThroughPicker(page, [
		createUpload("Low Tide (2017).mp4", getLongVideoPath("short-film")),
		createUpload("The Span (2015).mp4", getLongVideoPath("feature-film")),
	]);
	await expect(getTile(page, "The Span")).toContainText("1h 40m");
	await tapTab(page, "Home");

	await tapButton(page, "45 min");

	await expect(page.getByTestId("pick-card")).toHaveText([/^Low Tide.*Fits in 30 of your 45 min$/]);
});

test("the last time chosen survives a restart", async ({ page }) => {
	await openApp(page, "demo");
	await tapButton(page, "90 min");
	await page.getByTestId("pick-card").first().waitFor();
	await restartApp(page);

	await tapButton(page, /^Pick for me/);

	await expect(page.getByRole("radio", { name: "90 min" })).toBeChecked();
});

test("acceptance 9: a channel that excludes finished items omits a completed film", async ({
	page,
}) => {
	await openApp(page, "demo");
	await tapButton(page, "New");
	await page.getByRole("textbox", { name: "Name" }).fill("Film club");
	await page.keyboard.press("Enter");
	await page.getByRole("switch", { name: "Exclude finished" }).tap();
	await tapButton(page, "Add");
	await page.getByRole("checkbox", { name: /^Blue Line/ }).tap();
	await page.getByRole("checkbox", { name: /^Harbour/ }).tap();
	await tapButton(page, "Done");
	await tapButton(page, "Save");

	await getTile(page, "Film club").tap();

	await expect(page.getByText("1 excluded: 1 finished")).toBeVisible();
	await expect(getVideoMenu(page, "Harbour")).toBeVisible();
	await expect(getVideoMenu(page, "Blue Line")).toHaveCount(0);
});

test("dragging an entry to the top makes it play first", async ({ page, touch }) => {
	await openEditor(page);
	const handles = page.getByRole("button", { name: /^Reorder/ });
	await handles.last().tap({ trial: true });

	await touch.dragBetween(await getPointIn(handles.last()), await getPointIn(handles.first()));
	await expect(handles.first()).toHaveAccessibleName("Reorder Afterglow");
	await tapButton(page, "Save");
	await expect
		.poll(async () => (await getRowY(page, "Afterglow")) < (await getRowY(page, "A Long Walk")))
		.toBe(true);
	await tapButton(page, "Play");

	await expect(page.getByRole("heading", { name: "Afterglow" })).toBeVisible();
});

test("discarding the editor's changes keeps the channel as it was", async ({ page }) => {
	await openEditor(page);
	await tapButton(page, "Remove A Long Walk");

	await tapButton(page, "Back");
	await tapButton(page, "Discard");

	await expect(getVideoMenu(page, "A Long Walk")).toBeVisible();
});
