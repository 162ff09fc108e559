import { expect, test } from "../e2e/support/fixtures";
import { openSmbForm, submitSmbForm } from "../e2e/support/source-form-actions";
import { captureScreen } from "./capture-screen";

test("network share form", async ({ page, host }) => {
	const { username, password } = host.servers.smb.login;
	await openSmbForm(page);
	await captureScreen(page, "smb-form");

	await submitSmbForm(page, {
		"Server address": host.getUrl("smb"),
		Username: username,
		Password: "mistyped",
	});
	await expect(page.getByText("Wrong username or password")).toBeVisible();
	await captureScreen(page, "smb-form-wrong-password");

	await page.getByRole("radio", { name: "Guest" }).tap();
	await submitSmbForm(page, {});
	await expect(page.getByText("This share doesn't allow guests")).toBeVisible();
	await captureScreen(page, "smb-form-guest");

	await page.getByRole("radio", { name: "Account" }).tap();
	await submitSmbForm(page, { "Share name": "Movies", Password: password });
	await expect(page.getByText("There's no share with this name")).toBeVisible();
	await page.setViewportSize({ width: 320, height: 568 });
	await captureScreen(page, "smb-form-missing-share-320");
});
