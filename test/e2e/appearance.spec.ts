import { openApp, restartApp, tapTab } from "./support/app-actions";
import { expect, test } from "./support/fixtures";

const WHITE = "rgb(255, 255, 255)";

test.beforeEach(({ page }) => openApp(page, "empty"));

test("the chosen appearance is restored after a restart", async ({ page }) => {
	await tapTab(page, "Settings");
	await page.getByRole("radio", { name: "Dark" }).tap();

	await restartApp(page);

	await expect(page.getByRole("heading", { name: "Home" })).toHaveCSS("color", WHITE);
});

test("the default appearance follows the system", async ({ page }) => {
	await page.emulateMedia({ colorScheme: "dark" });

	await expect(page.getByRole("heading", { name: "Home" })).toHaveCSS("color", WHITE);
});
