import { restartApp, tapButton, tapTab } from "./support/app-actions";
import { downloadMovie, listSourceDirectories } from "./support/download-actions";
import { expect, test } from "./support/fixtures";
import { getTile, searchAllSources } from "./support/library-actions";
import { signInToServer } from "./support/media-server-actions";
import { getVideoPositionSec } from "./support/player-actions";

test.beforeEach(async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await downloadMovie(page, "Re-entry");
});

test("acceptance 7: a download plays offline, and remote sources are greyed out", async ({
	page,
	host,
}) => {
	host.updateDevice({ connection: "offline" });
	host.setFaultMode("jellyfin", "unreachable");
	await restartApp(page);

	await expect(page.getByText(/^Offline • downloads/)).toBeVisible();
	await tapTab(page, "Sources");
	await tapButton(page, /Unreachable/);
	await expect(getTile(page, "Low Tide")).toHaveAccessibleName(/Unavailable$/);
	await expect(getTile(page, "Re-entry")).toHaveAccessibleName(/Downloaded$/);

	await tapTab(page, "Downloads");
	await tapButton(page, /^Re-entry.* MB$/);
	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0.5);
});

test("acceptance 12: removing a source deletes its items, downloads and cache", async ({
	page,
}) => {
	await tapTab(page, "Settings");
	await expect(page.getByTestId("cache-size")).toHaveText(/[kM]B$/);

	await restartApp(page);
	await tapTab(page, "Sources");
	await tapButton(page, /^More options for/);
	await tapButton(page, "Remove");
	await page
		.getByRole("dialog", { name: /^Remove/ })
		.getByRole("button", { name: "Remove" })
		.tap();
	await page.getByRole("dialog").waitFor({ state: "detached" });

	await searchAllSources(page, "Re-entry");
	await expect(page.getByText(/^No results/)).toBeVisible();
	await tapTab(page, "Downloads");
	await expect(page.getByText("No downloads yet")).toBeVisible();
	await tapTab(page, "Settings");
	await expect(page.getByTestId("cache-size")).toHaveText("0 B");
	expect(await listSourceDirectories(page)).toEqual([]);
});
