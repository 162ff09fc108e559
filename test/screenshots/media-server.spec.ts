import { tapButton, tapTab } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile, tapOption } from "../e2e/support/library-actions";
import {
	fillServerForm,
	openPausedEpisode,
	signInToServer,
} from "../e2e/support/media-server-actions";
import { setVideoPosition } from "../e2e/support/player-actions";
import { openNewSourceForm } from "../e2e/support/source-form-actions";
import { captureScreen } from "./capture-screen";

test("Media server form", async ({ page, host }) => {
	await openNewSourceForm(page, "Media server");
	await captureScreen(page, "server-form");

	await fillServerForm(page, host, "jellyfin");
	await tapButton(page, "Use Quick Connect");
	await page.getByText("Waiting for approval…").waitFor();
	await captureScreen(page, "server-quick-connect");
	await tapButton(page, "Cancel");
	await page.getByRole("dialog").waitFor({ state: "detached" });

	host.setFaultMode("jellyfin", "hanging");
	await tapButton(page, "Sign in");
	await page.getByText("Server not responding").waitFor();
	await captureScreen(page, "server-form-timeout");
	await page.setViewportSize({ width: 320, height: 568 });
	await captureScreen(page, "server-form-timeout-320");
});

test("server library", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await captureScreen(page, "server-library");
	await getTile(page, "Low Tide").tap();
	await page.getByRole("button", { name: /Restored/ }).scrollIntoViewIfNeeded();
	await captureScreen(page, "server-movie-versions");
	await tapButton(page, "Back");
	await tapOption(page, "Subfolders");
	await captureScreen(page, "server-libraries");
	await tapTab(page, "Home");
	await captureScreen(page, "server-continue");
});

test("server library before its posters have loaded", async ({ page, host }) => {
	// A request whose route is never fulfilled stays pending.
	await page.context().route("**/Images/**", () => undefined);
	await signInToServer(page, host, "jellyfin");
	await captureScreen(page, "server-blurhashes");
});

for (const product of ["jellyfin", "emby"] as const) {
	test(`Player with a stream from ${product}`, async ({ page, host }) => {
		await signInToServer(page, host, product);
		await openPausedEpisode(page);
		await setVideoPosition(page, 20);
		await page.getByRole("button", { name: "Skip intro" }).waitFor();
		await captureScreen(page, `server-player-${product}`);
		await tapButton(page, "Map");
		await page.getByTestId("frame-grid").locator("img").first().waitFor();
		await captureScreen(page, `server-content-map-${product}`);
	});
}
