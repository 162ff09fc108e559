import { getLongVideoPath } from "~dev/sample-library/sample-paths";
import {
	createUpload,
	importThroughPicker,
	openApp,
	tapButton,
	tapTab,
	type UploadFile,
} from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import { getTile } from "../e2e/support/library-actions";
import { dismissSheet, setVideoPosition, waitUntilLoaded } from "../e2e/support/player-actions";
import { captureScreen, OTHER_VIEWPORTS } from "./capture-screen";

const LONG_TITLE = "The Remarkably Long Voyage of the Lighthouse Keeper ".repeat(4).slice(0, 200);
const CJK_TITLE = "灯台守と海辺の町の長い長い夏休み";
const CJK_SERIES_TITLE = "山海之间的夜行列车";

/** Relabels the H.264 track as HEVC, so that the browser can decode no preview. */
function createUploadWithoutArtwork(name: string): UploadFile {
	const upload = createUpload(name, getLongVideoPath("short-film"));
	upload.buffer.write("hvc1", upload.buffer.indexOf("avc1", upload.buffer.indexOf("stsd")));
	return upload;
}

test.beforeEach(async ({ page }) => {
	await openApp(page, "empty");
	await importThroughPicker(page, [
		createUpload(`${LONG_TITLE} (2021).mp4`, getLongVideoPath("short-film")),
		createUpload(`${CJK_TITLE} (2019).mp4`, getLongVideoPath("feature-film")),
		createUpload(`${CJK_SERIES_TITLE} S01E01 ${LONG_TITLE}.mp4`, getLongVideoPath("episode")),
		createUploadWithoutArtwork("Fog (2020).mp4"),
	]);
	await getTile(page, "Fog").waitFor();
});

test("200-character title", async ({ page }) => {
	await getTile(page, LONG_TITLE).tap();
	await captureScreen(page, "long-title-movie");
	await tapButton(page, /^More options/);
	await captureScreen(page, "long-title-action-sheet");
	await tapButton(page, /^Delete/);
	await captureScreen(page, "long-title-confirmation");
	await dismissSheet(page);

	await tapButton(page, "Play");
	await tapButton(page, "Pause");
	await waitUntilLoaded(page);
	await setVideoPosition(page, 48);
	await captureScreen(page, "long-title-player");
	await tapButton(page, "Back");

	await tapTab(page, "Home");
	await captureScreen(page, "long-title-home");
	await page.getByText("45 min", { exact: true }).tap();
	await captureScreen(page, "long-title-pick");
});

test("CJK titles", async ({ page }) => {
	await getTile(page, CJK_SERIES_TITLE).tap();
	await captureScreen(page, "cjk-series");
	await tapButton(page, "Back");
	await getTile(page, CJK_TITLE).tap();
	await page.setViewportSize(OTHER_VIEWPORTS.narrow);
	await captureScreen(page, "cjk-movie-narrow");
});

test("Missing artwork", async ({ page }) => {
	await page.getByTestId("artwork-placeholder").last().waitFor();
	await captureScreen(page, "missing-artwork-library");
	await getTile(page, "Fog").tap();
	await captureScreen(page, "missing-artwork-movie");
});
