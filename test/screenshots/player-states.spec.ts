import { getClipPath } from "~dev/sample-library/sample-paths";
import { createUpload, importThroughPicker, openApp, tapButton } from "../e2e/support/app-actions";
import { expect, test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { openPausedEpisode, signInToServer } from "../e2e/support/media-server-actions";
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
	// With the whole server down, a failed artwork request could disable Play first.
	await page.route(/\/PlaybackInfo/, (route) => route.abort());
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

test("Content Map, loading and failed", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
	await page.route(/trickplay/i, (route) => failure.then(() => route.abort()));
	await openPausedEpisode(page);
	await tapButton(page, "Map");
	await captureScreen(page, "player-map-loading");
	failRequests();
	await page.getByRole("button", { name: "Retry" }).waitFor();
	await captureScreen(page, "player-map-error");
});

test("Compatibility player, and a video without chapters", async ({ page, touch }) => {
	await openApp(page, "empty");
	await importThroughPicker(page, [createUpload("By the lake.mp4", getClipPath("lake"))]);
	await openActionSheet(page, touch, "By the lake");
	await tapButton(page, "Play");
	await tapButton(page, "Pause");
	await tapButton(page, "Player");
	await page.getByRole("radio", { name: /^Compatibility/ }).tap();
	await expect(page.getByText("1 video imported")).not.toBeInViewport();
	await captureScreen(page, "player-compat");
	await tapButton(page, "Chapters");
	await captureScreen(page, "player-sheet-no-chapters");
});
