import { tapButton } from "../e2e/support/app-actions";
import { test } from "../e2e/support/fixtures";
import {
	fillFields,
	openNewSourceForm,
	pickStrmFiles,
	submitWebDavForm,
} from "../e2e/support/source-form-actions";
import { captureScreen } from "./capture-screen";

test("WebDAV form", async ({ page, host }) => {
	await openNewSourceForm(page, "Web file share");
	await captureScreen(page, "webdav-form");
	await submitWebDavForm(page, host, { Password: "not the password" });
	await page.getByRole("alert").waitFor();
	await captureScreen(page, "webdav-form-error");
	await page.setViewportSize({ width: 320, height: 568 });
	await captureScreen(page, "webdav-form-320");
	await page.setViewportSize({ width: 820, height: 1180 });
	await captureScreen(page, "webdav-form-tablet");
});

test("link form", async ({ page, host }) => {
	await openNewSourceForm(page, "Link");
	await captureScreen(page, "link-form");
	await fillFields(page, { "Video address": new URL(host.getUrl("links")).origin });
	await tapButton(page, "Add link");
	await page.getByRole("alert").waitFor();
	await captureScreen(page, "link-form-error");
	await tapButton(page, "Back");
	await page.getByText("Discard what you typed?").waitFor();
	await captureScreen(page, "source-form-discard");
});

test("STRM failures", async ({ page, host }) => {
	await openNewSourceForm(page, "Link");
	await pickStrmFiles(page, {
		"Regatta.strm": host.getUrl("links"),
		"Harbour.strm": "",
		"Garden camera.strm": "rtsp://camera/live",
	});
	await page.getByText("2 files weren't imported").waitFor();
	await captureScreen(page, "strm-failures");
});

test("control page", async ({ page, host }) => {
	host.setFaultMode("webdav", "unreachable");
	await page.setViewportSize({ width: 1100, height: 900 });
	await page.goto(host.controlUrl);
	await page.getByRole("region", { name: "WebDAV" }).waitFor();
	await captureScreen(page, "control-page");
});
