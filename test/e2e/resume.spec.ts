import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	restartApp,
	tapButton,
	tapTab,
} from "./support/app-actions";
import { expect, test } from "./support/fixtures";
import {
	dragSeekBarTo,
	getVideoPositionSec,
	openActionSheet,
	waitUntilLoaded,
} from "./support/player-actions";

function getContinueTile(page) {
	return page.getByRole("region", { name: "Continue" }).getByRole("button", { name: /^Holiday/ });
}

test.beforeEach("plays a 30-minute video to 40%", async ({ page, touch }) => {
	await openApp(page, "empty");
	await importThroughPicker(page, [createUpload("Holiday.mp4", getLongVideoPath("short-film"))]);
	await openActionSheet(page, touch, "Holiday");
	await tapButton(page, "Play");
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await dragSeekBarTo(page, touch, 0.4);
	await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(690);
});

test("leaving the Player updates Continue", async ({ page }) => {
	await tapButton(page, "Back");
	await tapTab(page, "Home");

	await expect(getContinueTile(page)).toContainText("18 min left");
});

test("acceptance 4: a video played to 40% resumes from Continue after a restart", async ({
	page,
}) => {
	const savedPositionSec = await getVideoPositionSec(page);
	await tapButton(page, "Back");
	await tapTab(page, "Home");
	await getContinueTile(page).waitFor();
	await restartApp(page);

	await getContinueTile(page).tap();
	await waitUntilLoaded(page);

	expect(Math.abs((await getVideoPositionSec(page)) - savedPositionSec)).toBeLessThan(10);
});
