import { tapButton } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { signInToServer } from "../e2e/support/media-server-actions";
import { openActionSheet, openPausedFilm, setVideoPosition } from "../e2e/support/player-actions";
import { captureScreen } from "./capture-screen";

test("Player, loading", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "Re-entry").tap();
	host.setFaultMode("jellyfin", "hanging");
	await tapButton(page, "Play");
	await captureScreen(page, "player-loading");
});

test("Player, server unreachable", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "Re-entry").tap();
	host.setFaultMode("jellyfin", "unreachable");
	await tapButton(page, "Play");
	await page.getByText("Can't reach the server").waitFor();
	await captureScreen(page, "player-unreachable");
});

test("Player, a server's versions and a disabled tool", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "Low Tide").tap();
	await tapButton(page, "Play");
	await tapButton(page, "Pause");
	await tapButton(page, "Player");
	await captureScreen(page, "player-toast");
	await tapButton(page, "More");
	await tapButton(page, /^Version/);
	await captureScreen(page, "player-sheet-version");
});

test("Player, ended", async ({ page, touch }) => {
	await openPausedFilm(page, touch);
	await setVideoPosition(page, 5996);
	await tapButton(page, "Play");
	await page.getByRole("button", { name: "Play again" }).waitFor();
	await captureScreen(page, "player-ended");
});

test("Content Map without thumbnails", async ({ page, touch, host }) => {
	await signInToServer(page, host, "jellyfin");
	await openActionSheet(page, touch, "Race day");
	await tapButton(page, "Play");
	await tapButton(page, "Map");
	await page.getByText("No timeline thumbnails for this video").waitFor();
	await captureScreen(page, "player-map-unavailable");
});
