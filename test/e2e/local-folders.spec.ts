import { openApp, restartApp, tapButton, tapTab } from "./support/app-actions";
import { expect, test } from "./support/fixtures";

test("a picked folder becomes a library with artwork", async ({ page }) => {
	await openApp(page, "empty");
	await tapTab(page, "Sources");
	await tapButton(page, "Add");

	await tapButton(page, /^Local folder/);
	await tapButton(page, "Sample folder");

	const poster = page.getByRole("button", { name: /^Afterglow/ }).locator("img");
	await expect(poster).toHaveAttribute("src", /\/artwork-/);
});

test("re-adding a folder after its grant was revoked keeps its history", async ({ page, host }) => {
	await openApp(page, "demo");
	host.updateDevice({ hasFolderGrant: false });
	await restartApp(page);
	await tapTab(page, "Sources");
	await page.getByText("Access lost – re-add folder").waitFor();

	host.updateDevice({ hasFolderGrant: true });
	await tapButton(page, "Re-add");
	await tapButton(page, "Sample folder");
	await page.getByRole("button", { name: /^Videos.*Synced just now/ }).waitFor();

	await tapTab(page, "Home");
	await expect(page.getByRole("button", { name: /^The Narrows.*18 min left/ })).toBeVisible();
});
