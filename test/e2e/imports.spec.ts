import { getClipPath } from "~dev/sample-library/sample-paths";
import { createUpload, importThroughPicker, openApp, tapButton } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { openActionSheet } from "./support/player-actions";

const CLIPS = ["lake", "camp", "palms"].map((scene) =>
	createUpload(`${scene}.mp4`, getClipPath(scene)),
);

test.beforeEach(({ page }) => openApp(page, "empty"));

test("acceptance 1: a fresh install shows the empty state and an Add source button", async ({
	page,
}) => {
	await expect(page.getByText("Your videos, in one place")).toBeVisible();
	await expect(page.getByRole("button", { name: "Add a source" })).toBeVisible();
});

test("the empty state leads to Sources", async ({ page }) => {
	await tapButton(page, "Add a source");

	await tapButton(page, "Back");

	await expect(page.getByText("No sources yet")).toBeVisible();
});

test("acceptance 2: three imported files appear in a Library with generated previews", async ({
	page,
}) => {
	await importThroughPicker(page, CLIPS);

	const previews = page.getByTestId("media-tile").filter({ visible: true }).locator("img");
	await expect
		.poll(() => previews.evaluateAll((images) => images.map((image) => image.naturalWidth > 0)))
		.toEqual([true, true, true]);
});

test("an empty file is named in a message", async ({ page }) => {
	await importThroughPicker(page, [
		{ ...CLIPS[0], name: "Broken.mp4", buffer: Buffer.alloc(0) },
		CLIPS[1],
	]);

	await expect(page.getByRole("dialog")).toContainText("Broken.mp4This file is empty");
});

test("an imported video is deleted from its action sheet", async ({ page, touch }) => {
	await importThroughPicker(page, [CLIPS[0]]);
	await expect(page.getByRole("dialog")).toBeHidden();

	await openActionSheet(page, touch, "lake");
	await tapButton(page, "Delete from Spoolight");
	await tapButton(page, "Delete");

	await expect(page.getByText("No videos here")).toBeVisible();
});
