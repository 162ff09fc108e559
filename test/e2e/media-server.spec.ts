import { openApp, tapButton } from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import { getTile, tapOption } from "./support/library-actions";
import { openPausedEpisode, signInToServer } from "./support/media-server-actions";
import { getVideoPositionSec, setVideoPosition, waitUntilLoaded } from "./support/player-actions";
import { readStoredData } from "./support/stored-data";

const REMUX_LABEL = "Original quality, repackaged";

for (const product of ["jellyfin", "emby"] as const) {
	test(`acceptance 6: an episode stopped at 10 minutes shows that progress on ${product}`, async ({
		page,
		host,
	}) => {
		const { state } = host.servers[product];
		const episode = state.catalog.getItemByName("Signal Failure");
		await signInToServer(page, host, product);
		await openPausedEpisode(page);
		await setVideoPosition(page, 600);
		await tapButton(page, "Play");

		await tapButton(page, "Back");

		await expect.poll(() => Math.floor(state.getUserData(episode).positionSec / 60)).toBe(10);
		await expect.poll(() => state.activePlaybacks.size).toBe(0);
	});

	test(`no token or password is stored after browsing, playing and mapping on ${product}`, async ({
		page,
		host,
	}) => {
		const { state, login } = host.servers[product];
		await signInToServer(page, host, product);
		await tapOption(page, "Subfolders");
		await tapOption(page, "Media");
		await openPausedEpisode(page);
		await tapButton(page, "Map");
		await page.getByTestId("frame-grid").locator("img").first().waitFor();
		await tapButton(page, "Play from 3:00");
		await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(180);

		const storedData = await readStoredData(page);

		const candidates = [
			"Night Mail",
			"SQLite format 3",
			login.password,
			...state.deviceIdByToken.keys(),
		];
		expect(candidates.filter((text) => storedData.includes(text))).toEqual([
			"Night Mail",
			"SQLite format 3",
		]);
	});
}

test("an episode half watched on another device appears in Continue", async ({ page, host }) => {
	const { state } = host.servers.jellyfin;
	state.updateUserData(state.catalog.getItemByName("End of the Line"), {
		positionSec: 540,
		lastPlayedAt: new Date(),
	});

	await openApp(page, "demo");

	await expect(getTile(page, "End of the Line")).toHaveAccessibleName(/9 min left/);
});

test("choosing German streams German from the same position", async ({ page, host }) => {
	const { activeEncodings } = host.servers.jellyfin.state;
	await signInToServer(page, host, "jellyfin");
	await getTile(page, "Low Tide").tap();
	await tapButton(page, "Play");
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await setVideoPosition(page, 400);

	await tapButton(page, "Audio");
	await page.getByRole("radio", { name: /^German/ }).tap();

	await expect.poll(() => [...activeEncodings.values()]).toMatchObject([{ audioLanguage: "ger" }]);
	await expect(page.locator("video")).toHaveJSProperty("duration", 1800);
	await expect.poll(() => getVideoPositionSec(page)).toBeCloseTo(400, 0);
});

test("a version chosen from Formats plays as a remux when its container is unsupported", async ({
	page,
	host,
}) => {
	await signInToServer(page, host, "emby");
	await getTile(page, "Low Tide").tap();

	await tapButton(page, /Restored/);

	await expect(page.getByText(REMUX_LABEL)).toBeVisible();
	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
});

test("playback falls back to a remux when the original fails", async ({ page, host }) => {
	await signInToServer(page, host, "jellyfin");
	for (const version of host.servers.jellyfin.state.catalog.getItemByName("Low Tide").versions) {
		version.samplePath = "/index.html";
	}
	await getTile(page, "Low Tide").tap();

	await tapButton(page, "Play");

	await expect(page.getByText(REMUX_LABEL)).toBeVisible();
	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
});
