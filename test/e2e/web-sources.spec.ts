import type { Page } from "@playwright/test";
import { restartApp, tapButton, tapTab } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { getVideoPositionSec } from "./support/player-actions";
import {
	fillFields,
	openNewSourceForm,
	pickStrmFiles,
	submitWebDavForm,
} from "./support/source-form-actions";

function getTiles(page: Page) {
	return page.getByTestId("media-tile").filter({ visible: true });
}

test("a WebDAV movie plays after a restart", async ({ page, host }) => {
	await openNewSourceForm(page, "Web file share");
	await submitWebDavForm(page, host, { Name: "Family cloud" });
	await expect(getTiles(page)).toHaveCount(4);

	await restartApp(page);
	await tapTab(page, "Sources");
	await tapButton(page, /^Family cloud/);
	await tapButton(page, /^Red Country/);
	await tapButton(page, "Play");

	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
});

test("signing in again restores a share that refused the app", async ({ page, host }) => {
	await openNewSourceForm(page, "Web file share");
	await submitWebDavForm(page, host);
	await expect(getTiles(page)).toHaveCount(4);
	host.setFaultMode("webdav", "refusing");
	await restartApp(page);
	await tapTab(page, "Sources");

	await tapButton(page, /^Sign in/);
	host.setFaultMode("webdav", "none");
	await fillFields(page, { Password: host.servers.webdav.login.password });
	await tapButton(page, "Connect");

	await expect(page.getByRole("button", { name: /4 videos.*Synced/ })).toBeVisible();
});

test("a picked STRM file plays with its header suffix", async ({ page, host, touch }) => {
	const { origin } = new URL(host.getUrl("links"));
	await openNewSourceForm(page, "Link");

	await pickStrmFiles(page, {
		"Volcano.strm": `\ufeff# Iceland\r\n${origin}/kodi/The volcano.mp4|User-Agent=Kodi\r\n`,
	});
	await touch.holdUntilVisible(getTiles(page), page.getByText("Play", { exact: true }));
	await tapButton(page, "Play");

	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
});

test("leaving a form with typed text asks first", async ({ page }) => {
	await openNewSourceForm(page, "Link");
	await fillFields(page, { Name: "Regatta" });

	await tapButton(page, "Back");
	await tapButton(page, "Discard");

	await expect(page.getByText("On your network")).toBeVisible();
});

test("the control page takes the preview offline", async ({ page, host, context }) => {
	await openNewSourceForm(page, "Web file share");
	const controlPage = await context.newPage();
	await controlPage.goto(host.controlUrl);

	await controlPage.getByText("Offline").tap();
	await expect.poll(() => host.state.getSnapshot().device.connection).toBe("offline");
	await submitWebDavForm(page, host);

	await expect(page.getByRole("alert")).toContainText("Can't reach the server");
});
