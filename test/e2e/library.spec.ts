import { openApp, restartApp, tapButton } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { getTile, openSampleFolder, searchAllSources, tapOption } from "./support/library-actions";

test.beforeEach(({ page }) => openApp(page, "demo"));

test("a folder's sort and play order are restored after a restart", async ({ page }) => {
	await openSampleFolder(page, "Home videos");
	await tapButton(page, "In order");
	await tapButton(page, "Name");
	await tapOption(page, "Date added");
	await page.getByRole("button", { name: "Date added" }).waitFor();

	await restartApp(page);
	await openSampleFolder(page, "Home videos");

	await expect(page.getByRole("button", { name: /^(Date added|Shuffle)$/ })).toHaveCount(2);
});

test("Back returns from a subfolder to its parent", async ({ page }) => {
	await openSampleFolder(page, "Home videos", "Iceland");

	await tapButton(page, "Back");

	await expect(page.getByRole("heading", { name: "Home videos" })).toBeVisible();
});

test("a favourite added in Movie Detail shows in the search results behind it", async ({
	page,
}) => {
	await searchAllSources(page, "NARROW");
	await getTile(page, "The Narrows").tap();

	await tapButton(page, "Add to favourites");
	await tapButton(page, "Back");

	await expect(getTile(page, "The Narrows")).toHaveAccessibleName(/Favourite/);
});
