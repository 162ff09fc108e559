import { getClipPath, getLongVideoPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	restartApp,
	tapButton,
	tapTab,
} from "./support/app-actions";
import { getCurrentVideo, swipeToNextPage, waitUntilClipPlays } from "./support/feed-actions";
import { expect, test } from "./support/fixtures";
import { getTile, tapOption } from "./support/library-actions";
import { dragSeekBarTo, getVideoPositionSec, waitUntilLoaded } from "./support/player-actions";

const TITLES = ["aurora", "balloons", "forest", "lake", "turbines"];
const CLIPS = TITLES.map((scene) => createUpload(`${scene}.mp4`, getClipPath(scene)));

test.beforeEach(({ page }) => openApp(page, "empty"));

test("acceptance 3: five shuffled videos each play once, and a restart restores shuffle and sort", async ({
	page,
	touch,
}) => {
	await importThroughPicker(page, CLIPS);
	await tapButton(page, "In order");
	await tapButton(page, "Name");
	await tapOption(page, "Duration");
	await getTile(page, "forest").tap();

	const playedTitles: string[] = [];
	while (playedTitles.length < TITLES.length) {
		await waitUntilClipPlays(page);
		playedTitles.push(await page.getByTestId("clip-title").innerText());
		await swipeToNextPage(page, touch);
	}
	await restartApp(page);
	await tapTab(page, "Sources");
	await tapButton(page, /^Imported/);

	expect(playedTitles.toSorted()).toEqual(TITLES);
	await expect(page.getByRole("button", { name: /^(Duration|Shuffle)$/ })).toHaveCount(2);
});

test("the feed advances when a clip ends", async ({ page, touch }) => {
	await importThroughPicker(page, CLIPS.slice(0, 2));
	await tapButton(page, "Play all");
	await waitUntilClipPlays(page);

	await dragSeekBarTo(page, touch, 0.95);

	await expect(page.getByTestId("clip-title")).toHaveText("balloons", { timeout: 8000 });
});

test("the position carries to the Player and back", async ({ page, touch }) => {
	await importThroughPicker(page, [createUpload("Holiday.mp4", getLongVideoPath("short-film"))]);
	await getTile(page, "Holiday").tap();
	await waitUntilClipPlays(page);
	await dragSeekBarTo(page, touch, 0.4);

	await tapButton(page, "Open in Player");
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	expect(await getVideoPositionSec(page)).toBeCloseTo(720, -2);
	await dragSeekBarTo(page, touch, 0.7);
	await tapButton(page, "Back");

	await waitUntilClipPlays(page);
	expect(await getVideoPositionSec(page)).toBeCloseTo(1260, -2);
});

test("a damaged clip says why it cannot play, and can be swiped past", async ({ page, touch }) => {
	const damagedClip = { ...CLIPS[0], buffer: CLIPS[0].buffer.subarray(0, 200) };
	await importThroughPicker(page, [damagedClip, CLIPS[1]]);
	await getTile(page, "aurora").tap();
	await page.getByRole("heading", { name: "Can't play this format" }).waitFor();

	await swipeToNextPage(page, touch);

	await expect(getCurrentVideo(page)).toHaveJSProperty("paused", false);
});
