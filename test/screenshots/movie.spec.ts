import { test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { signInToServer } from "../e2e/support/media-server-actions";
import { captureInEachViewport } from "./capture-screen";

test("Movie Detail with every action", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "The Keeper").tap();
	await captureInEachViewport(page, "movie-server");
});
